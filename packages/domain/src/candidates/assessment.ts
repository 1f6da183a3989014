import { sortBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { getLocalDate } from '../availability/local-date';
import { HOUR_MS, type Timestamp } from '../common/time';
import type { Booking } from '../eligibility/clash';
import { findEligibilityProblems, type Slot } from '../eligibility/judge';
import { getSchedule, type Schedules } from '../eligibility/schedules';
import type { RosterEntry } from '../fairness/season';
import type { Candidate } from './types';

/** From Friday evening to Monday evening, so that any two matches of a weekend are nearby. */
export const NEARBY_WINDOW_MS = 72 * HOUR_MS;

/** The sections of the picker, in order. */
const TIERS = ['free', 'busy_that_day', 'ruled_out'] as const;

export interface Assessment extends Pick<Candidate, 'problems' | 'crewSlot' | 'hasDeclined'> {
  entry: RosterEntry;
  tier: (typeof TIERS)[number];
  otherBookings: (Booking & { isSameDay: boolean })[];
}

/** Judges each of `entries` for `slot`. Days are those of `timeZone`. */
export function assessReferees(
  entries: readonly RosterEntry[],
  schedules: Schedules,
  slot: Slot,
  { declinedIds, timeZone }: { declinedIds: readonly string[]; timeZone: string },
): Assessment[] {
  const getDate = memoize((kickoffAt: Timestamp) => getLocalDate(kickoffAt, timeZone));
  const matchDate = getDate(slot.match.kickoffAt);

  return entries.map((entry) => {
    const schedule = getSchedule(schedules, entry.referee.id);
    const problems = findEligibilityProblems(entry.referee, schedule, slot);
    const ownBooking = schedule.bookings.find(({ matchId }) => matchId === slot.match.id);
    const crewSlot = ownBooking
      ? { role: ownBooking.role, isDraft: ownBooking.isDraft ?? false }
      : null;
    const otherBookings = sortBy(schedule.bookings, ['kickoffAt'])
      .filter(({ matchId }) => matchId !== slot.match.id)
      .map((booking) => ({ ...booking, isSameDay: getDate(booking.kickoffAt) === matchDate }));

    const hasOtherRole = crewSlot !== null && crewSlot.role !== slot.role;
    const hasDeclined = declinedIds.includes(entry.referee.id);
    const isRuledOut = problems.length > 0 || hasOtherRole || hasDeclined || !entry.referee.active;
    const eligibleTier = otherBookings.some(({ isSameDay }) => isSameDay)
      ? 'busy_that_day'
      : 'free';
    return {
      entry,
      problems,
      crewSlot,
      hasDeclined,
      otherBookings,
      tier: isRuledOut ? 'ruled_out' : eligibleTier,
    };
  });
}

/** Orders `assessments` by tier, keeping their order within each. */
export function orderByTier(assessments: readonly Assessment[]): Assessment[] {
  return TIERS.flatMap((tier) => assessments.filter((assessment) => assessment.tier === tier));
}
