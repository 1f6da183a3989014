import type { ReceivedAlert } from '../alerts/types';
import type { CrewRole } from '../assignments/types';
import type { Timestamp } from '../common/time';

type RefereeNotificationKind =
  | 'offer'
  | 'nudge'
  | 'confirmation'
  | 'reminder'
  | 'kickoff_changed'
  | 'details_changed'
  | 'withdrawn'
  | 'released'
  | 'release_refused'
  | 'cancelled'
  | 'postponed'
  | 'corrected';

/** Sent to the staff member who created the assignment. */
export const STAFF_NOTIFICATION_KINDS = ['declined', 'expired', 'release_requested'] as const;
type StaffNotificationKind = (typeof STAFF_NOTIFICATION_KINDS)[number];

export type AssignmentNotificationKind = RefereeNotificationKind | StaffNotificationKind;
export type NotificationKind = AssignmentNotificationKind | 'alert' | 'invitation';

/** `skipped` means that the notification was outdated when due, or that the user opted out. */
export type MailStatus = 'queued' | 'sent' | 'failed' | 'skipped';

export interface NotificationDraft {
  kind: NotificationKind;
  userId: string;
  assignmentId?: string;
  /** The record is retained until after this kick-off, because receipts read it. */
  kickoffAt?: Timestamp;
  alertId?: string;
  leadHours?: number;
}

/** Holds references only. Content is read at delivery time, so that it is never out of date. */
export interface Notification {
  id: string;
  kind: NotificationKind;
  userId: string;
  assignmentId: string | null;
  alertId: string | null;
  leadHours: number | null;
  /** The recipient's `syncVersion` in the transaction that wrote the record. */
  sequence: number;
  createdAt: Timestamp;
}

/** A notification with the state of its delivery. */
export interface NotificationRecord extends Notification {
  retainUntil: Timestamp;
  /** When a device of the recipient acknowledged it. */
  deliveredAt: Timestamp | null;
  mailStatus: MailStatus;
  mailDueAt: Timestamp;
  mailAttemptCount: number;
  mailedAt: Timestamp | null;
  mailError: string | null;
}

export interface AssignmentMessage {
  /** The id under which a device displays the message. */
  id: string;
  kind: AssignmentNotificationKind;
  assignmentId: string;
  matchId: string;
  role: CrewRole;
  refereeName: string;
  homeTeam: string;
  awayTeam: string;
  stadium: string;
  kickoffAt: Timestamp;
}

export interface AlertMessage {
  id: string;
  kind: 'alert';
  /** The whole alert, so that its recipients need not all sync at once. */
  alert: ReceivedAlert;
}

/** A notification as data. The device formats it in its own language and time zone. */
export type PushMessage = AssignmentMessage | AlertMessage;

/** The kinds of staff data whose changes are announced on the event stream. */
export type StaffTopic = 'matches' | 'users' | 'catalog' | 'alerts' | 'drafts' | 'availability';

/** The JSON `data` of a Server-Sent Event, whose `event` field repeats `type`. */
export type StreamEvent =
  /** The first event of a stream. The client refetches whatever it displays. */
  | { type: 'ready' }
  /** `GET /sync` has changes for this user. */
  | { type: 'sync' }
  /** Messages that arrive together are displayed as one notification. */
  | { type: 'notification'; messages: PushMessage[] }
  | { type: 'invalidate'; topic: StaffTopic };
