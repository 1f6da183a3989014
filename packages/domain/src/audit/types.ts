import type { CrewRole, WithdrawalCause } from '../assignments/types';
import type { Timestamp } from '../common/time';
import type { EligibilityProblem } from '../eligibility/types';

export type AuditAction =
  | 'match_created'
  | 'match_edited'
  | 'match_cancelled'
  | 'match_postponed'
  | 'match_reinstated'
  | 'match_completed'
  | 'offer_sent'
  | 'offer_accepted'
  | 'offer_declined'
  | 'offer_expired'
  | 'assignment_withdrawn'
  | 'assignment_resent'
  | 'release_requested'
  | 'release_refused'
  | 'crew_corrected'
  | 'warning_overridden'
  | 'user_created'
  | 'user_edited'
  | 'user_invited'
  | 'user_deactivated'
  | 'user_reactivated'
  | 'user_anonymised'
  | 'sessions_revoked';

/** Holds no name, contact detail or referee's reason, so anonymisation leaves it unchanged. */
export interface AuditDetails {
  role?: CrewRole;
  /** The names of the modified fields of a match or a user. */
  fields?: string[];
  previousKickoffAt?: Timestamp;
  kickoffAt?: Timestamp;
  /** The reason for a cancellation or postponement. */
  reason?: string;
  withdrawalCause?: WithdrawalCause;
  problem?: EligibilityProblem;
}

export interface AuditDraft {
  action: AuditAction;
  occurredAt: Timestamp;
  /** Null for timed work and the command line. */
  actorId: string | null;
  matchId: string | null;
  /** The user whom the action concerns. */
  userId: string | null;
  details: AuditDetails;
}

export interface AuditEntry extends AuditDraft {
  id: string;
}

/** An audit entry with its ids resolved to current names. */
export interface TimelineEntry extends AuditEntry {
  actorName: string | null;
  userName: string | null;
  match: { homeTeam: string; awayTeam: string; kickoffAt: Timestamp } | null;
}
