import { addDuration, DAY_MS, type Timestamp } from '../common/time';
import { formatLocalDateTime } from '../common/time-zone';

const DATE_LENGTH = 'yyyy-MM-dd'.length;

/** Returns the `yyyy-MM-dd` date of `timestamp` in `timeZone`. */
export function getLocalDate(timestamp: Timestamp, timeZone: string): string {
  return formatLocalDateTime(timestamp, timeZone).slice(0, DATE_LENGTH);
}

/** Returns the UTC date `dayCount` days after `timestamp`, which may be a `yyyy-MM-dd` date. */
export function getShiftedDate(timestamp: Timestamp, dayCount: number): string {
  return addDuration(timestamp, dayCount * DAY_MS).slice(0, DATE_LENGTH);
}
