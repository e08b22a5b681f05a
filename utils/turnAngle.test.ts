import { getTurnAngle } from './turnAngle';

test.each([
  [359, 1, 2],
  [1, 359, -2],
  [725, 10, 5],
])('the turn from %d° to %d° is %d°', (from, to, expectedAngle) => {
  expect(getTurnAngle(from, to)).toBe(expectedAngle);
});
