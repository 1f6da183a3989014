import type { AssignmentRecord, CrewRole } from '../assignments/types';
import type { Stadium } from '../catalog/types';
import type { Timestamp } from '../common/time';
import type { MailQueueSummary } from '../mail/types';
import type { NotificationRecord } from '../notifications/types';

/** The latest assignment of a slot on a scheduled match. */
export interface SlotState extends Pick<
  AssignmentRecord,
  | 'id'
  | 'matchId'
  | 'refereeId'
  | 'role'
  | 'status'
  | 'respondBy'
  | 'kickoffAt'
  | 'releaseRequest'
  | 'seenMatchSnapshot'
> {
  isRefereeActive: boolean;
  /** Whether the match's competition lists `role`. */
  isRoleNeeded: boolean;
  stadiumName: string;
}

/** Roles that a scheduled match needs and that nobody holds. */
export interface OpenRoles {
  matchId: string;
  kickoffAt: Timestamp;
  roles: CrewRole[];
}

/** The input of the attention list. It may hold more than what needs attention. */
export interface AttentionFacts {
  slots: readonly SlotState[];
  unofferedRoles: readonly OpenRoles[];
  postponedMatchIds: readonly string[];
  /** Of active users, oldest first. */
  mailFailures: readonly Pick<NotificationRecord, 'userId' | 'createdAt' | 'mailError'>[];
  mailQueue: Pick<MailQueueSummary, 'delayedCount' | 'oldestDelayedAt' | 'delayError'>;
  stadiums: readonly Stadium[];
}
