import { isAssignmentActive } from '../assignments/status';
import type { AssignmentRecord } from '../assignments/types';
import { getDurationMs, HOUR_MS, type Timestamp } from '../common/time';
import type { Match } from '../matches/types';
import type { Clash } from './types';

/** Two kick-offs clash when they are at most this far apart. */
export const CLASH_WINDOW_MS = 4 * HOUR_MS;

export type Booking = Pick<AssignmentRecord, 'matchId' | 'kickoffAt' | 'status' | 'respondBy'>;

/** Lists the active `bookings` of one referee, on other matches, that clash with `match`. */
export function findClashes(
  match: Pick<Match, 'id' | 'kickoffAt'>,
  bookings: readonly Booking[],
  now: Timestamp,
): Clash[] {
  return bookings
    .filter(
      (booking) =>
        booking.matchId !== match.id &&
        isAssignmentActive(booking, now) &&
        Math.abs(getDurationMs(booking.kickoffAt, match.kickoffAt)) <= CLASH_WINDOW_MS,
    )
    .map(({ matchId, kickoffAt }) => ({ kind: 'clash', matchId, kickoffAt }));
}
