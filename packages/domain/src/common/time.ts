/**
 * An instant in the format of `Date.prototype.toISOString`: UTC, with milliseconds.
 * The format has a fixed width, so timestamps compare and sort as strings.
 */
export type Timestamp = string;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = DAY_MS / MINUTE_MS;

export function toTimestamp(instant: Date | number | string): Timestamp {
  return new Date(instant).toISOString();
}

/** Adds elapsed time, which daylight saving transitions do not affect. */
export function addDuration(timestamp: Timestamp, durationMs: number): Timestamp {
  return toTimestamp(Date.parse(timestamp) + durationMs);
}

/** Returns `end` minus `start` in milliseconds. */
export function getDurationMs(start: Timestamp, end: Timestamp): number {
  return Date.parse(end) - Date.parse(start);
}

export function getEarlierTimestamp(first: Timestamp, second: Timestamp): Timestamp {
  return first <= second ? first : second;
}

export function getLaterTimestamp(first: Timestamp, second: Timestamp): Timestamp {
  return first >= second ? first : second;
}
