import type { Timestamp } from '@centrespot/domain/common/time';
import type { MailStatus, NotificationRecord } from '@centrespot/domain/notifications/types';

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

export interface NotificationRepository {
  /** Ordered by `sequence`. */
  list(filter: NotificationFilter): Promise<NotificationRecord[]>;
  /** For each cursor, its user's records with a greater `sequence`, ordered by `sequence`. */
  listAfter(cursors: readonly NotificationCursor[]): Promise<NotificationRecord[]>;
  insert(notifications: readonly NotificationRecord[]): Promise<void>;
  /** Writes only the fields of `patch`, because devices and the mail job update concurrently. */
  update(filter: NotificationFilter, patch: Partial<NotificationRecord>): Promise<number>;
  delete(filter: NotificationFilter): Promise<void>;
}
