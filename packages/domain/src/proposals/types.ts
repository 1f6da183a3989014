import type { CrewRole } from '../assignments/types';
import type { CandidateFacts } from '../candidates/types';
import type { Timestamp } from '../common/time';
import type { ProblemKind } from '../eligibility/types';

/** The first of these that is true of a pick. */
export type PickHighlight =
  /** Nobody else is eligible. */
  | 'only_candidate'
  /** No eligible referee has fewer matches in this role group, and some have more. */
  | 'lowest_load'
  /** No eligible referee lives nearer. */
  | 'nearest'
  /** The referee has no other match with either team this season. */
  | 'new_to_teams'
  /** The pick makes the round as a whole fairest. */
  | 'best_overall';

export interface PickReason {
  highlight: PickHighlight;
  /** As of the proposal, counting its other picks. */
  facts: CandidateFacts;
  /** How many referees could have taken the slot. */
  eligibleCount: number;
}

/** Why a proposal cannot use a referee: an eligibility problem, or one of its own three rules. */
export type ExclusionKind = ProblemKind | 'declined' | 'in_crew' | 'same_day';

export interface Exclusion {
  kind: ExclusionKind;
  refereeCount: number;
}

/** A needed role of an upcoming match that has no active assignment. */
export type ProposalSlot = { matchId: string; role: CrewRole } & (
  | { outcome: 'proposed'; refereeId: string; reason: PickReason }
  /** The slot already had a draft. */
  | { outcome: 'kept'; refereeId: string }
  /** Each active referee is counted once, largest count first. No entry means no referees. */
  | { outcome: 'empty'; refereeId: null; exclusions: Exclusion[] }
  /** The slot or its pick changed while the proposal ran. Proposing again fills it. */
  | { outcome: 'outdated'; refereeId: null }
);

export type ProposalFailure = 'cancelled' | 'interrupted' | 'error';

export interface Proposal {
  id: string;
  status: 'running' | 'done' | 'failed';
  /** From 0 to 1. It never decreases. */
  progress: number;
  /** Set when `status` is `failed`. `interrupted` means that its server process stopped. */
  failure: ProposalFailure | null;
  /** In kick-off and role order. Empty unless `status` is `done`. */
  slots: ProposalSlot[];
  allowSameDay: boolean;
  undoneAt: Timestamp | null;
  createdBy: string;
  createdAt: Timestamp;
}

export interface ProposalRecord extends Proposal {
  matchIds: string[];
  /** The running process keeps extending this. Once it has passed, the proposal is interrupted. */
  leaseExpiresAt: Timestamp;
}
