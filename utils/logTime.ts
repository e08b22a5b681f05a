const MS_PER_MINUTE = 60_000;

export interface LogTime {
  date: Date;
  /** Minutes east of UTC. */
  utcOffsetMinutes: number;
}

/** Returns date with the phone's UTC offset at that instant. */
export function createLogTime(date: Date): LogTime {
  return { date, utcOffsetMinutes: 0 - date.getTimezoneOffset() };
}

/** Returns the wall-clock time where the log was written, as in 2026-05-02T14:30:00. */
function formatWallClock({ date, utcOffsetMinutes }: LogTime): string {
  return new Date(date.getTime() + utcOffsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 19);
}

/** As in 2026-05-02T14:30:00+02:00. */
export function formatIsoWithOffset(time: LogTime): string {
  const hoursAndMinutes = new Date(Math.abs(time.utcOffsetMinutes) * MS_PER_MINUTE)
    .toISOString()
    .slice(11, 16);
  return `${formatWallClock(time)}${time.utcOffsetMinutes < 0 ? '-' : '+'}${hoursAndMinutes}`;
}

/** Returns the calendar day where the log was written, as YYYY-MM-DD. */
export function getLogDay(time: LogTime): string {
  return formatWallClock(time).slice(0, 10);
}

/** Returns a Date whose local fields are the wall-clock time where the log was written, for display. */
export function getWallClockDate(time: LogTime): Date {
  // A date-time string with no offset is parsed as local time.
  return new Date(formatWallClock(time));
}

/** The inverse of getWallClockDate. A log from another time zone keeps its offset. */
export function replaceWallClock(time: LogTime, wallClockDate: Date): LogTime {
  const localTime = createLogTime(wallClockDate);
  if (time.utcOffsetMinutes === createLogTime(time.date).utcOffsetMinutes) return localTime;
  const offsetDifferenceMs = (localTime.utcOffsetMinutes - time.utcOffsetMinutes) * MS_PER_MINUTE;
  return {
    date: new Date(wallClockDate.getTime() + offsetDifferenceMs),
    utcOffsetMinutes: time.utcOffsetMinutes,
  };
}
