import { encodeHint } from './hint';

test('letters are rotated by 13 and keep their case', () => {
  expect(encodeHint('Behind the 3rd post')).toBe('Oruvaq gur 3eq cbfg');
});

test('text in square brackets stays readable', () => {
  expect(encodeHint('[Stage 1] magnetic')).toBe('[Stage 1] zntargvp');
});
