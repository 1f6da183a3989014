import { toTimestamp, type Timestamp } from '@centrespot/domain/common/time';
import type { MatchQuery } from '@centrespot/domain/matches/schemas';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfHour } from 'date-fns/startOfHour';

export type MatchScope =
  | { kind: 'upcoming' | 'past' | 'postponed' | 'cancelled' }
  /** `date` is `yyyy-MM-dd` in the device's time zone. */
  | { kind: 'day'; date: string };

export interface MatchFilter {
  scope: MatchScope;
  competitionId?: string;
  stadiumId?: string;
}

/** The bounds are rounded, so that the query's key does not change with every tick of `now`. */
export function toScopeQuery(scope: MatchScope, now: Timestamp): MatchQuery {
  switch (scope.kind) {
    case 'upcoming':
      return { from: toTimestamp(startOfDay(now)) };
    case 'past':
      return { to: toTimestamp(startOfHour(now)), order: 'desc' };
    case 'postponed':
    case 'cancelled':
      return { status: scope.kind, order: 'desc' };
    case 'day': {
      const dayStart = parseISO(scope.date);
      return { from: toTimestamp(dayStart), to: toTimestamp(startOfDay(addDays(dayStart, 1))) };
    }
  }
}
