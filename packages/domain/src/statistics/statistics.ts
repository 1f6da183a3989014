import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { countBy, orderBy, uniqBy } from 'es-toolkit/array';
import { rangeRight } from 'es-toolkit/math';
import type { RefereeAssignment } from '../assignments/types';
import type { Timestamp } from '../common/time';
import { getRoleGroup, type RoleGroup } from '../fairness/role-groups';
import { getOutcome } from '../history/history';
import type { MatchView } from '../matches/types';

const MONTH_COUNT = 12;
const TOP_STADIUM_COUNT = 5;

export interface AnswerStatistics {
  acceptedCount: number;
  declinedCount: number;
  expiredCount: number;
  /** A whole percentage, or null when all three counts are zero. */
  acceptanceRate: number | null;
}

export interface MonthCount {
  /** The start of the month in the device's time zone. */
  month: Date;
  matchCount: number;
}

export interface Statistics {
  matchCount: number;
  matchCountByRole: Record<RoleGroup, number>;
  /** Oldest first, ending with the current month. */
  months: MonthCount[];
  answers: AnswerStatistics;
  topStadiums: { stadiumId: string; name: string; matchCount: number }[];
}

function countAnswers(assignments: readonly RefereeAssignment[]): AnswerStatistics {
  const { accepted = 0, declined = 0, expired = 0 } = countBy(assignments, ({ status }) => status);
  const totalCount = accepted + declined + expired;
  return {
    acceptedCount: accepted,
    declinedCount: declined,
    expiredCount: expired,
    // Multiplying first keeps a half exact, so that it rounds up.
    acceptanceRate: totalCount === 0 ? null : Math.round((100 * accepted) / totalCount),
  };
}

function countByMonth(matches: readonly MatchView[], now: Timestamp): MonthCount[] {
  const countByMonthStart = countBy(matches, ({ kickoffAt }) => startOfMonth(kickoffAt).getTime());
  return rangeRight(MONTH_COUNT).map((monthsAgo) => {
    const month = startOfMonth(subMonths(now, monthsAgo));
    return { month, matchCount: countByMonthStart[month.getTime()] ?? 0 };
  });
}

function listTopStadiums(matches: readonly MatchView[]): Statistics['topStadiums'] {
  const countByStadiumId = countBy(matches, ({ stadiumId }) => stadiumId);
  const stadiums = uniqBy(matches, ({ stadiumId }) => stadiumId).map(({ stadiumId, stadium }) => ({
    stadiumId,
    name: stadium.name,
    matchCount: countByStadiumId[stadiumId] ?? 0,
  }));
  return orderBy(stadiums, ['matchCount', 'name'], ['desc', 'asc']).slice(0, TOP_STADIUM_COUNT);
}

/** `assignments` must hold their statuses at `now`. Only completed matches count as officiated. */
export function computeStatistics(
  assignments: readonly RefereeAssignment[],
  now: Timestamp,
): Statistics {
  const officiated = assignments.filter((assignment) => getOutcome(assignment) === 'completed');
  const matches = officiated.map(({ match }) => match);
  const {
    main = 0,
    assistant = 0,
    fourth = 0,
  } = countBy(officiated, ({ role }) => getRoleGroup(role));
  return {
    matchCount: officiated.length,
    matchCountByRole: { main, assistant, fourth },
    months: countByMonth(matches, now),
    answers: countAnswers(assignments),
    topStadiums: listTopStadiums(matches),
  };
}
