import type { Timestamp } from '@centrespot/domain/common/time';
import type { ReminderRecord } from '@centrespot/domain/reminders/types';

export interface ReminderFilter {
  refereeIds?: readonly string[];
  /** Matches the unsent reminders whose `sendAt` is at or before this. */
  dueAt?: Timestamp;
  limit?: number;
}

export interface ReminderRepository {
  /** Ordered by `sendAt`, then `assignmentId`. */
  list(filter: ReminderFilter): Promise<ReminderRecord[]>;
  save(reminders: readonly ReminderRecord[]): Promise<void>;
  deleteByAssignment(assignmentIds: readonly string[]): Promise<void>;
}
