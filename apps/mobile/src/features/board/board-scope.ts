import type { BoardQuery } from '@centrespot/domain/board/schemas';
import { getDayKey } from '@centrespot/domain/calendar/events';
import { toTimestamp, type Timestamp } from '@centrespot/domain/common/time';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfWeek } from 'date-fns/endOfWeek';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

/** `yyyy-MM-dd` in the device's time zone, both inclusive. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

/** The matches that the board shows. */
export type BoardScope =
  | ({ kind: 'dates'; competitionId?: string } & DayRange)
  | { kind: 'round'; competitionId: string; round: string };

export type ScopeParams = Partial<Record<'competitionId' | 'round' | keyof DayRange, string>>;

/** Tuesday to Monday, so that a weekend's Friday and Monday evening matches stay together. */
const MATCH_WEEK_OPTIONS = { weekStartsOn: 2 } as const;

export function getMatchWeek(instant: Timestamp): DayRange {
  return {
    firstDay: getDayKey(startOfWeek(instant, MATCH_WEEK_OPTIONS)),
    lastDay: getDayKey(endOfWeek(instant, MATCH_WEEK_OPTIONS)),
  };
}

/** Returns the adjacent range of the same length. */
export function shiftDayRange({ firstDay, lastDay }: DayRange, direction: -1 | 1): DayRange {
  const dayCount = differenceInCalendarDays(parseISO(lastDay), parseISO(firstDay)) + 1;
  return {
    firstDay: getDayKey(addDays(parseISO(firstDay), dayCount * direction)),
    lastDay: getDayKey(addDays(parseISO(lastDay), dayCount * direction)),
  };
}

function isValidDay(day: string | undefined): day is string {
  return typeof day === 'string' && isValid(parseISO(day));
}

/** Returns null unless the URL's `params` name a round or a valid range of days. */
export function parseScope(params: ScopeParams): BoardScope | null {
  const { competitionId, round, firstDay, lastDay } = params;
  if (competitionId && round) return { kind: 'round', competitionId, round };
  if (!isValidDay(firstDay) || !isValidDay(lastDay) || lastDay < firstDay) return null;
  return { kind: 'dates', competitionId, firstDay, lastDay };
}

export function toBoardQuery(scope: BoardScope): BoardQuery {
  const { competitionId } = scope;
  if (scope.kind === 'round') return { competitionId, round: scope.round };
  return {
    competitionId,
    from: toTimestamp(parseISO(scope.firstDay)),
    to: toTimestamp(addDays(parseISO(scope.lastDay), 1)),
  };
}
