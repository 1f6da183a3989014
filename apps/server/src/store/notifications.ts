import type { Timestamp } from '@centrespot/domain/common/time';
import type { MailQueueSummary } from '@centrespot/domain/mail/types';
import type {
  MailStatus,
  Notification,
  NotificationKind,
  NotificationRecord,
} from '@centrespot/domain/notifications/types';

export interface NotificationFilter {
  ids?: readonly string[];
  userIds?: readonly string[];
  assignmentIds?: readonly string[];
  isDelivered?: boolean;
  /** Inclusive. */
  sequenceUntil?: number;
  mailStatus?: MailStatus;
  retainUntilBefore?: Timestamp;
}

export type NotificationCursor = Pick<NotificationRecord, 'userId' | 'sequence'>;

export interface MailClaim {
  now: Timestamp;
  leaseUntil: Timestamp;
  kindOrder: readonly NotificationKind[];
  limit: number;
}

export interface NotificationRepository {
  /** Ordered by `sequence`. */
  list(filter: NotificationFilter): Promise<NotificationRecord[]>;
  /** For each cursor, its user's records with a greater `sequence`, ordered by `sequence`. */
  listAfter(cursors: readonly NotificationCursor[]): Promise<Notification[]>;
  /**
   * Takes the users of the first `limit` due records, by `kindOrder` and then `mailDueAt`. Each of
   * their queued records that is due or was never attempted gets `mailDueAt = leaseUntil` and one
   * more attempt. Returns those records. It must run in a transaction, which serialises claims.
   */
  claimDueMail(claim: MailClaim): Promise<NotificationRecord[]>;
  /** The failed records after which their user has no sent one, ordered by `sequence`. */
  listUnresolvedFailures(): Promise<NotificationRecord[]>;
  summarizeMailQueue(): Promise<MailQueueSummary>;
  insert(notifications: readonly NotificationRecord[]): Promise<void>;
  /** Writes only the fields of `patch`, because devices and the mail job update concurrently. */
  update(filter: NotificationFilter, patch: Partial<NotificationRecord>): Promise<number>;
  delete(filter: NotificationFilter): Promise<void>;
}
