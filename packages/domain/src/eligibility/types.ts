import type { CrewRole } from '../assignments/types';
import type { Timestamp } from '../common/time';

export interface Clash {
  kind: 'clash';
  /** The other match that the referee holds. */
  matchId: string;
  kickoffAt: Timestamp;
}

/** A reason against an appointment, which staff can override. */
export type EligibilityProblem = Clash;

/** An `EligibilityProblem` with the referee and the slot that it concerns. */
export type CrewWarning = EligibilityProblem & {
  refereeId: string;
  fullName: string;
  slot: { matchId: string; role: CrewRole };
};
