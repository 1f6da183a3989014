import type { CrewRole } from '../assignments/types';
import type { UnavailablePeriod } from '../availability/types';
import type { Timestamp } from '../common/time';
import type { Category, Duty } from '../users/types';

export interface Clash {
  kind: 'clash';
  /** The other match that the referee holds. */
  matchId: string;
  kickoffAt: Timestamp;
  /** Present when the referee is only drafted for the other match. */
  isDraft?: true;
}

/** A reason against an appointment, which staff can override. */
export type EligibilityProblem =
  | Clash
  | { kind: 'unavailable'; period: UnavailablePeriod }
  /** The role needs `duty`, which the referee lacks. */
  | { kind: 'duty'; duty: Duty }
  | { kind: 'category'; category: Category | null; minimumCategory: Category }
  | { kind: 'excluded_team'; teamId: string; side: 'home' | 'away' };

export type ProblemKind = EligibilityProblem['kind'];

/** From the most lasting to the most incidental, which is the order in which they are reported. */
export const PROBLEM_KINDS = [
  'duty',
  'category',
  'excluded_team',
  'unavailable',
  'clash',
] as const satisfies ProblemKind[];

/** An `EligibilityProblem` with the referee and the slot that it concerns. */
export type CrewWarning = EligibilityProblem & {
  refereeId: string;
  fullName: string;
  slot: { matchId: string; role: CrewRole };
};
