import type { Timestamp } from '../common/time';
import type { Category } from '../users/types';

export interface Alert {
  id: string;
  title: string;
  body: string;
  /** Null for all referees. */
  audienceCategory: Category | null;
  sentBy: string;
  sentAt: Timestamp;
}

/** An alert as a recipient reads it. */
export interface ReceivedAlert extends Alert {
  readAt: Timestamp | null;
}

/** An alert as staff read it. */
export interface SentAlert extends Alert {
  recipientCount: number;
  readCount: number;
}

/** One row per recipient, written when the alert is sent. */
export interface AlertRecipientRecord {
  alertId: string;
  userId: string;
  readAt: Timestamp | null;
  syncVersion: number;
}

export interface AlertRecipient {
  userId: string;
  fullName: string;
  readAt: Timestamp | null;
}

export interface AlertDetail extends SentAlert {
  /** Ordered by name. */
  recipients: AlertRecipient[];
}
