import { memoize } from 'es-toolkit/function';
import { getLocalDate } from '../availability/local-date';
import { HOUR_MS, type Timestamp } from '../common/time';
import {
  findEligibilityProblems,
  findScheduleProblems,
  type Schedule,
  type Slot,
} from '../eligibility/judge';
import type { RefereeProfile } from '../fairness/season';
import type { ProposalInput } from './input';
import type { ExclusionKind } from './types';

/** A booking further than this from a kick-off is on another day, even if the clocks go back. */
export const BOOKING_MARGIN_MS = 25 * HOUR_MS;

/** The hard rules of a proposal: eligibility, earlier declines, and one match a day. */
export class ExclusionRules {
  private readonly getDate = memoize((kickoffAt: Timestamp) =>
    getLocalDate(kickoffAt, this.settings.timeZone),
  );

  constructor(private readonly settings: Pick<ProposalInput, 'timeZone' | 'allowSameDay'>) {}

  /** Returns the first reason for which a proposal cannot give `slot` to `referee`, if any. */
  findExclusion(
    referee: RefereeProfile,
    schedule: Schedule,
    slot: Slot,
    declinedIds: readonly string[],
  ): ExclusionKind | null {
    const problem = findEligibilityProblems(referee, schedule, slot)[0];
    if (problem) return problem.kind;
    if (declinedIds.includes(referee.id)) return 'declined';
    return this.findBookingExclusion(schedule, slot);
  }

  /** Whether `schedule` causes no exclusion. All slots with the same kick-off give one result. */
  isScheduleFree(schedule: Schedule, slot: Slot): boolean {
    return (
      this.findBookingExclusion(schedule, slot) === null &&
      findScheduleProblems(schedule, slot).length === 0
    );
  }

  private findBookingExclusion({ bookings }: Schedule, { match }: Slot): ExclusionKind | null {
    if (bookings.length === 0) return null;
    if (bookings.some(({ matchId }) => matchId === match.id)) return 'in_crew';
    if (this.settings.allowSameDay) return null;
    const matchDate = this.getDate(match.kickoffAt);
    return bookings.some(({ kickoffAt }) => this.getDate(kickoffAt) === matchDate)
      ? 'same_day'
      : null;
  }
}
