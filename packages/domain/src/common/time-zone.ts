import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toTimestamp, type Timestamp } from './time';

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
  const roundTrip = formatInTimeZone(instant, timeZone, "yyyy-MM-dd'T'HH:mm");
  return roundTrip === localDateTime ? toTimestamp(instant) : null;
}
