import type { DraftKey } from '../board/types';
import { getDurationMs, HOUR_MS, type Timestamp } from '../common/time';
import type { Match } from '../matches/types';
import type { Clash } from './types';

/** Two kick-offs clash when they are at most this far apart. */
export const CLASH_WINDOW_MS = 4 * HOUR_MS;

/** A match that occupies a referee: an active assignment or a draft. */
export interface Booking extends DraftKey {
  kickoffAt: Timestamp;
  isDraft?: true;
}

export function areClashing(firstKickoffAt: Timestamp, secondKickoffAt: Timestamp): boolean {
  return Math.abs(getDurationMs(firstKickoffAt, secondKickoffAt)) <= CLASH_WINDOW_MS;
}

/** Lists the `bookings` of one referee, on other matches, that clash with `match`. */
export function findClashes(
  match: Pick<Match, 'id' | 'kickoffAt'>,
  bookings: readonly Booking[],
): Clash[] {
  return bookings
    .filter(
      ({ matchId, kickoffAt }) => matchId !== match.id && areClashing(kickoffAt, match.kickoffAt),
    )
    .map(({ matchId, kickoffAt, isDraft }) => ({
      kind: 'clash',
      matchId,
      kickoffAt,
      ...(isDraft && { isDraft }),
    }));
}
