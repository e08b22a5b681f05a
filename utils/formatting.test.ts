import { formatBytes, formatDistance } from './formatting';

test.each([
  [96.4, 'metric', '96 m'],
  [999.6, 'metric', '1.0 km'],
  [9_960, 'metric', '10 km'],
  [16_400_000, 'metric', '16,400 km'],
  [161, 'imperial', '528 ft'],
  [1_609.344, 'imperial', '1.0 mi'],
  [null, 'metric', '—'],
])('%s m in %s units reads %s', (distanceM, units, expectedText) => {
  expect(formatDistance(distanceM, units)).toBe(expectedText);
});

test.each([
  [999, '999 B'],
  [410_000, '410 kB'],
  [999_600, '1.0 MB'],
  [2_000_000_000, '2.0 GB'],
])('%d bytes read %s', (bytes, expectedText) => {
  expect(formatBytes(bytes)).toBe(expectedText);
});
