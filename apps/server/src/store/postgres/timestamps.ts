import type { Timestamp } from '@centrespot/domain/common/time';

/**
 * Converts PostgreSQL's text for an instant in UTC, such as `2030-03-04 09:00:00.5+00`.
 * Going through `Date` takes several times as long, and a response can hold thousands.
 */
export function parseTimestamp(text: string): Timestamp {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Returns the SQL that selects `column` as a `Timestamp`, for a row that is read as JSON. */
export function selectTimestamp(column: string): string {
  return `to_char("${column}", 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${column}"`;
}
