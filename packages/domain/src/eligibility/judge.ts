import type { CrewRole } from '../assignments/types';
import { createCoveragePredicate, type CoveragePredicate } from '../availability/coverage';
import { toPeriod } from '../availability/period';
import type { UnavailablePeriod } from '../availability/types';
import type { Competition } from '../catalog/types';
import type { Match } from '../matches/types';
import { CATEGORIES, type Category, type Duty, type User } from '../users/types';
import { findClashes, type Booking } from './clash';
import type { EligibilityProblem } from './types';

export type SlotMatch = Pick<Match, 'id' | 'kickoffAt' | 'homeTeamId' | 'awayTeamId'>;

/** One role of one match, with what it demands of a referee. */
export interface Slot {
  match: SlotMatch;
  role: CrewRole;
  minimumCategory: Category | null;
  isCoveredBy: CoveragePredicate;
}

/** What occupies one referee's time. */
export interface Schedule {
  bookings: readonly Booking[];
  blocks: readonly UnavailablePeriod[];
}

export const EMPTY_SCHEDULE: Schedule = { bookings: [], blocks: [] };

export function buildSlot(
  match: SlotMatch,
  role: CrewRole,
  { minimumCategories }: Pick<Competition, 'minimumCategories'>,
): Slot {
  return {
    match,
    role,
    minimumCategory: minimumCategories[role] ?? null,
    isCoveredBy: createCoveragePredicate(match.kickoffAt),
  };
}

/** Referees also serve as fourth official. */
export function getRequiredDuty(role: CrewRole): Duty {
  return role === 'main' || role === 'fourth' ? 'referee' : 'assistant';
}

/** A referee without a category meets no minimum. */
export function meetsCategory(category: Category | null, minimumCategory: Category): boolean {
  return category !== null && CATEGORIES.indexOf(category) <= CATEGORIES.indexOf(minimumCategory);
}

/** The part of `findEligibilityProblems` that concerns the time of the match. */
export function findScheduleProblems(
  { bookings, blocks }: Schedule,
  { match, isCoveredBy }: Slot,
): EligibilityProblem[] {
  const block = blocks.find(isCoveredBy);
  const clashes = findClashes(match, bookings);
  return block ? [{ kind: 'unavailable', period: toPeriod(block) }, ...clashes] : clashes;
}

/**
 * Judges a referee for a slot, for the picker, the board, the proposal and the server's check
 * alike. Problems are in the order of `PROBLEM_KINDS`; an eligible referee has none.
 */
export function findEligibilityProblems(
  { duties, category, excludedTeamIds }: Pick<User, 'duties' | 'category' | 'excludedTeamIds'>,
  schedule: Schedule,
  slot: Slot,
): EligibilityProblem[] {
  const { match, role, minimumCategory } = slot;
  const problems: EligibilityProblem[] = [];
  const duty = getRequiredDuty(role);
  if (!duties.includes(duty)) problems.push({ kind: 'duty', duty });
  if (minimumCategory !== null && !meetsCategory(category, minimumCategory)) {
    problems.push({ kind: 'category', category, minimumCategory });
  }
  for (const teamId of excludedTeamIds) {
    if (teamId === match.homeTeamId) problems.push({ kind: 'excluded_team', teamId, side: 'home' });
    if (teamId === match.awayTeamId) problems.push({ kind: 'excluded_team', teamId, side: 'away' });
  }
  if (schedule !== EMPTY_SCHEDULE) problems.push(...findScheduleProblems(schedule, slot));
  return problems;
}
