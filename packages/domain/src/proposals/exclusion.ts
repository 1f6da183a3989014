import { memoize } from 'es-toolkit/function';
import { getLocalDate } from '../availability/local-date';
import type { Timestamp } from '../common/time';
import { findEligibilityProblems, type Schedule, type Slot } from '../eligibility/judge';
import type { RefereeProfile } from '../fairness/season';
import type { ProposalInput } from './input';
import type { ExclusionKind } from './types';

/** Returns the first reason for which a proposal cannot give `slot` to `referee`, if any. */
type FindExclusion = (
  referee: RefereeProfile,
  schedule: Schedule,
  slot: Slot,
  declinedIds: readonly string[],
) => ExclusionKind | null;

export function createExclusionFinder({
  timeZone,
  allowSameDay,
}: Pick<ProposalInput, 'timeZone' | 'allowSameDay'>): FindExclusion {
  const getDate = memoize((kickoffAt: Timestamp) => getLocalDate(kickoffAt, timeZone));
  return (referee, schedule, slot, declinedIds) => {
    const { bookings } = schedule;
    const { match } = slot;
    const [problem] = findEligibilityProblems(referee, schedule, slot);
    if (problem) return problem.kind;
    if (declinedIds.includes(referee.id)) return 'declined';
    if (bookings.some(({ matchId }) => matchId === match.id)) return 'in_crew';
    if (allowSameDay) return null;
    return bookings.some(({ kickoffAt }) => getDate(kickoffAt) === getDate(match.kickoffAt))
      ? 'same_day'
      : null;
  };
}
