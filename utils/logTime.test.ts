import { format } from 'date-fns/format';

import { formatIsoWithOffset, getLogDay, getWallClockDate, replaceWallClock } from './logTime';

// No time zone has this offset, so it differs from that of the machine.
const FOREIGN_TIME = { date: new Date('2026-05-01T22:30:00Z'), utcOffsetMinutes: 610 };

test('a log keeps the day on which it was written', () => {
  expect(getLogDay(FOREIGN_TIME)).toBe('2026-05-02');
});

test('a log shows the time at which it was written', () => {
  expect(format(getWallClockDate(FOREIGN_TIME), 'd MMM HH:mm')).toBe('2 May 08:40');
});

test.each([
  [0, '2026-05-01T22:30:00+00:00'],
  [345, '2026-05-02T04:15:00+05:45'],
  [-210, '2026-05-01T19:00:00-03:30'],
])('offset %i is formatted as %s', (utcOffsetMinutes, expected) => {
  expect(formatIsoWithOffset({ ...FOREIGN_TIME, utcOffsetMinutes })).toBe(expected);
});

test('a log edited in another time zone keeps its offset', () => {
  const edited = replaceWallClock(FOREIGN_TIME, new Date(2026, 4, 2, 9, 15));

  expect(formatIsoWithOffset(edited)).toBe('2026-05-02T09:15:00+10:10');
});
