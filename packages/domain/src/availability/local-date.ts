import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { addDuration, DAY_MS, type Timestamp } from '../common/time';

/** Returns the `yyyy-MM-dd` date of `timestamp` in `timeZone`. */
export function getLocalDate(timestamp: Timestamp, timeZone: string): string {
  return formatInTimeZone(timestamp, timeZone, 'yyyy-MM-dd');
}

/** Returns the UTC date `dayCount` days after `timestamp`. */
export function getShiftedDate(timestamp: Timestamp, dayCount: number): string {
  return addDuration(timestamp, dayCount * DAY_MS).slice(0, 'yyyy-MM-dd'.length);
}
