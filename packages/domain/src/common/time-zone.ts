import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { memoize } from 'es-toolkit/function';
import { toTimestamp, type Timestamp } from './time';

// `formatInTimeZone` of date-fns-tz shifts a time of day that the process's own zone skips.
const getTimeOfDayFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hourCycle: 'h23',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/**
 * Converts `localDateTime` (`yyyy-MM-ddTHH:mm`) in `timeZone` to an instant. Returns null for a
 * date that the calendar lacks and for a time that a daylight saving transition skips.
 */
export function parseLocalDateTime(localDateTime: string, timeZone: string): Timestamp | null {
  const instant = fromZonedTime(localDateTime, timeZone);
  if (Number.isNaN(instant.getTime())) return null;
  const timeOfDay = getTimeOfDayFormat(timeZone).format(instant);
  return localDateTime.endsWith(`T${timeOfDay}`) ? toTimestamp(instant) : null;
}
