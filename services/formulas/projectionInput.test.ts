import { parseBearing, parseDistanceM } from './projectionInput';

test.each([
  ['0', 0],
  ['12,5°', 12.5],
  ['361', null],
  ['-5', null],
  ['', null],
])('the bearing %j is %s', (text, expected) => {
  expect(parseBearing(text)).toBe(expected);
});

test.each([
  ['1,5', 'kilometres', 1500],
  ['100', 'feet', 30.48],
  ['0', 'metres', null],
  ['1e3', 'metres', null],
  ['20001', 'kilometres', null],
])('the distance %j in %s is %s m', (text, unit, expected) => {
  expect(parseDistanceM(text, unit)).toBe(expected);
});
