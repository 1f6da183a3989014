import type { Alert } from '../alerts/types';
import type { RefereeAssignment } from '../assignments/types';
import type { Association } from '../association/types';
import type { Timestamp } from '../common/time';
import type { Language } from '../messages/languages';
import type { AssignmentNotificationKind } from '../notifications/types';

export interface AssignmentNotice {
  kind: AssignmentNotificationKind;
  assignment: RefereeAssignment;
  refereeName: string;
}

/** A notification that is still true, with the current state of its subject. */
export type Notice = AssignmentNotice | { kind: 'alert'; alert: Alert } | { kind: 'invitation' };

export interface MailSettings {
  publicUrl: string;
  association: Association;
}

export interface MailDetail {
  label: string;
  value: string;
  /** A whole phrase, such as "Previously: Quay Road". */
  caption?: string;
}

/** Every string is plain text, which the renderer escapes. */
export interface MailSection {
  tone: 'primary' | 'warning' | 'danger';
  label: string;
  title: string;
  body: string;
  code?: string;
  details?: MailDetail[];
  link?: { label: string; url: string };
}

export interface MailContent {
  language: Language;
  subject: string;
  sections: MailSection[];
  footer: string[];
}

export interface MailQueueSummary {
  queuedCount: number;
  oldestQueuedAt: Timestamp | null;
  /** Queued notifications whose last attempt failed. */
  delayedCount: number;
  oldestDelayedAt: Timestamp | null;
  /** The error of the oldest delayed notification. */
  delayError: string | null;
  failedCount: number;
}
