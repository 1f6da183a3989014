import { getDurationMs, HOUR_MS, type Timestamp } from '../common/time';
import type { Match, MatchStatus } from './types';

export const COMPLETION_DELAY_MS = 3 * HOUR_MS;

type MatchState = Pick<Match, 'status' | 'kickoffAt'>;

/** Returns the status at `now`, which is ahead of the stored one until timed work has run. */
export function getMatchStatus(match: MatchState, now: Timestamp): MatchStatus {
  if (match.status !== 'scheduled') return match.status;
  return getDurationMs(match.kickoffAt, now) >= COMPLETION_DELAY_MS ? 'completed' : 'scheduled';
}

export function canOfferMatch(match: MatchState, now: Timestamp): boolean {
  return match.status === 'scheduled' && now < match.kickoffAt;
}

export function canEditMatch(match: MatchState, now: Timestamp): boolean {
  const status = getMatchStatus(match, now);
  return status === 'scheduled' || status === 'postponed';
}

export function canPostponeMatch(match: MatchState): boolean {
  return match.status === 'scheduled' || match.status === 'completed';
}

export function canCorrectCrew(match: MatchState, now: Timestamp): boolean {
  return (match.status === 'scheduled' || match.status === 'completed') && now >= match.kickoffAt;
}
