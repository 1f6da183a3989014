import type { ReceivedAlert } from '@centrespot/domain/alerts/types';
import type { Timestamp } from '@centrespot/domain/common/time';
import type { Reminder } from '@centrespot/domain/reminders/types';
import type { AssignmentWithMatch } from './assignments';

export interface DeltaRequest {
  userId: string;
  /** Applies to assignments and alerts. -1 selects all of them. */
  syncVersionAfter: number;
  includesReminders: boolean;
  now: Timestamp;
}

export interface SyncRows {
  /** In no particular order. */
  assignments: AssignmentWithMatch[];
  /** Newest first. */
  alerts: ReceivedAlert[];
  /** Ordered by `sendAt`, then `assignmentId`. */
  reminders: Reminder[];
}

export interface CompleteSyncRows extends SyncRows {
  /** The items of the user's history cache, if it is fresh. `assignments` leaves them out. */
  compressedHistory: Uint8Array | null;
}

/** Reads what a user's devices hold, in one round trip. */
export interface SyncRepository {
  readDelta(request: DeltaRequest): Promise<SyncRows>;
  readComplete(userId: string, serverVersion: string, now: Timestamp): Promise<CompleteSyncRows>;
}
