import { DAY_MS, MINUTE_MS, toTimestamp, type Timestamp } from './time';

const LOCAL_DATE_TIME_PATTERN = /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d$/;
const LOCAL_DATE_TIME_LENGTH = 'yyyy-MM-ddTHH:mm'.length;

/** Constructing a formatter costs about as much as fifty calls of it. */
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const formatter =
    formatterByTimeZone.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatterByTimeZone.set(key, formatter);
  return formatter;
}

/** Returns the wall-clock time of `instantMs` in `timeZone`, to the minute, as if it were UTC. */
function getWallClockMs(instantMs: number, timeZone: string): number {
  const numbers = getFormatter(timeZone).format(instantMs).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = numbers.map(Number);
  // With `hour12: false`, some engines write midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24) + minute * MINUTE_MS;
}

export function isTimeZone(name: string): boolean {
  try {
    getFormatter(name);
    return true;
  } catch {
    return false;
  }
}

/** Returns the wall-clock time of `instant` in `timeZone` as `yyyy-MM-ddTHH:mm`. */
export function formatLocalDateTime(instant: Timestamp, timeZone: string): string {
  const wallClockMs = getWallClockMs(Date.parse(instant), timeZone);
  return toTimestamp(wallClockMs).slice(0, LOCAL_DATE_TIME_LENGTH);
}

/**
 * Converts `localDateTime` (`yyyy-MM-ddTHH:mm`) in `timeZone` to an instant. Returns null for a
 * date that the calendar lacks and for a time that a daylight saving transition skips. A time that
 * a transition repeats gives its first occurrence.
 */
export function parseLocalDateTime(localDateTime: string, timeZone: string): Timestamp | null {
  const wallClockMs = Date.parse(`${localDateTime}:00Z`);
  if (!LOCAL_DATE_TIME_PATTERN.test(localDateTime) || Number.isNaN(wallClockMs)) return null;
  // `Date.parse` rolls 31 February and hour 24 over.
  if (!toTimestamp(wallClockMs).startsWith(localDateTime)) return null;

  // The offset in force is that of the day before or, after a transition, that of the day after.
  for (const probeMs of [wallClockMs - DAY_MS, wallClockMs + DAY_MS]) {
    const instantMs = wallClockMs - (getWallClockMs(probeMs, timeZone) - probeMs);
    if (getWallClockMs(instantMs, timeZone) === wallClockMs) return toTimestamp(instantMs);
  }
  return null;
}
