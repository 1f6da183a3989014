import type { ReceivedAlert } from '@centrespot/domain/alerts/types';
import type { Timestamp } from '@centrespot/domain/common/time';
import type { Reminder } from '@centrespot/domain/reminders/types';
import type { AssignmentWithMatch } from './assignments';

export interface SyncFilter {
  userId: string;
  /** Applies to assignments and alerts. */
  syncVersionAfter?: number;
  /** Inclusive. Applies to assignments, and must not be combined with `syncVersionAfter`. */
  kickoffFrom?: Timestamp;
  includesReminders: boolean;
}

export interface SyncRows {
  /** In no particular order. */
  assignments: AssignmentWithMatch[];
  /** Newest first. */
  alerts: ReceivedAlert[];
  /** Ordered by `sendAt`, then `assignmentId`. Empty unless the filter includes them. */
  reminders: Reminder[];
}

export interface SyncRepository {
  /** Reads what a user's devices hold, in one round trip. */
  read(filter: SyncFilter, now: Timestamp): Promise<SyncRows>;
}
