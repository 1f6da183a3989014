import { createFieldError } from '../common/errors';
import type { Timestamp } from '../common/time';
import type { CreateMatchInput } from './schemas';
import type { Match } from './types';

export function assertFutureKickoff(kickoffAt: Timestamp, now: Timestamp): void {
  if (kickoffAt <= now) throw createFieldError('kickoffAt', 'kickoffInPast');
}

export function assertDistinctTeams(match: Pick<Match, 'homeTeamId' | 'awayTeamId'>): void {
  if (match.homeTeamId === match.awayTeamId) throw createFieldError('awayTeamId', 'sameTeams');
}

/** Returns a new scheduled match, or throws `invalid` for equal teams or a past kick-off. */
export function buildMatch(id: string, input: CreateMatchInput, now: Timestamp): Match {
  assertDistinctTeams(input);
  assertFutureKickoff(input.kickoffAt, now);
  return {
    id,
    competitionId: input.competitionId,
    homeTeamId: input.homeTeamId,
    awayTeamId: input.awayTeamId,
    stadiumId: input.stadiumId,
    kickoffAt: input.kickoffAt,
    status: 'scheduled',
    cancelReason: null,
    postponeReason: null,
    round: input.round ?? null,
    fixtureNo: input.fixtureNo ?? null,
    notes: input.notes ?? null,
    updatedAt: now,
    version: 1,
  };
}
