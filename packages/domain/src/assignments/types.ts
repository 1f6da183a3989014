import type { Timestamp } from '../common/time';
import type { MatchSnapshot, MatchView } from '../matches/types';
import type { MailStatus } from '../notifications/types';
import type { User } from '../users/types';

export const CREW_ROLES = ['main', 'assistant1', 'assistant2', 'fourth'] as const;
export type CrewRole = (typeof CREW_ROLES)[number];

export type AssignmentStatus = 'pending' | 'accepted' | 'declined' | 'withdrawn' | 'expired';
export const ACTIVE_STATUSES: readonly AssignmentStatus[] = ['pending', 'accepted'];

export type WithdrawalCause =
  'staff' | 'release' | 'cancellation' | 'postponement' | 'deactivation' | 'correction';

export interface ReleaseRequest {
  reason: string;
  requestedAt: Timestamp;
  refusedAt: Timestamp | null;
}

export interface Assignment {
  id: string;
  matchId: string;
  refereeId: string;
  role: CrewRole;
  status: AssignmentStatus;
  respondBy: Timestamp;
  respondedAt: Timestamp | null;
  declineReason: string | null;
  seenMatchVersion: number;
  /** The match as of `seenMatchVersion`. Null while the referee has seen every edit. */
  seenMatchSnapshot: MatchSnapshot | null;
  createdBy: string;
  createdAt: Timestamp;
  /** When the referee first opened the detail screen. */
  openedAt: Timestamp | null;
  withdrawalCause: WithdrawalCause | null;
  releaseRequest: ReleaseRequest | null;
}

export interface AssignmentRecord extends Assignment {
  /** Zero-based creation order within the match; `createdAt` can tie. */
  creationIndex: number;
  /** A copy of the match's kick-off, so that clash checks are one index range scan. */
  kickoffAt: Timestamp;
  hasManualDeadline: boolean;
  /** When the single nudge is due. Null once it was sent or the offer ended. */
  nudgeAt: Timestamp | null;
  /** The referee's `syncVersion` at the last change of anything that this assignment displays. */
  syncVersion: number;
}

/** All that a referee may read about a member of the crew. */
export interface CrewMember {
  role: CrewRole;
  fullName: string;
  /** Present between accepted crewmates, if shared, until the match completes. */
  phone?: string;
}

/** An assignment as its referee reads it. */
export interface RefereeAssignment extends Assignment {
  match: MatchView;
  /** The active crew in role order, which includes this referee while active. */
  crew: CrewMember[];
}

/** An assignment joined with its referee, reduced to the fields that crew lists need. */
export interface CrewRow
  extends Pick<Assignment, 'refereeId' | 'role' | 'status' | 'respondBy'>, Pick<User, 'fullName'> {}

/** An active assignment and its referee, reduced to the fields that decide a `CrewMember`. */
export interface CrewmateRow
  extends Pick<Assignment, 'role' | 'status'>, Pick<User, 'fullName' | 'phone' | 'sharesPhone'> {}

export interface CrewSlotSummary {
  role: CrewRole;
  status: AssignmentStatus;
  refereeId: string;
  fullName: string;
}

/** The delivery progress of the latest offer, change or withdrawal sent to an official. */
export interface Receipt {
  sentAt: Timestamp;
  /** Null once the notification has been pruned. */
  mailStatus: MailStatus | null;
  mailedAt: Timestamp | null;
  /** The last SMTP error. With `mailStatus: 'queued'` it means that the mail is delayed. */
  mailError: string | null;
  deliveredAt: Timestamp | null;
}

/** An assignment as staff read it. */
export interface StaffAssignment extends Assignment {
  referee: Pick<User, 'fullName' | 'email' | 'phone' | 'category' | 'active'>;
  receipt: Receipt;
}
