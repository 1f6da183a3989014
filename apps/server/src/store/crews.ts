import type { AssignmentRecord } from '@centrespot/domain/assignments/types';
import type { AuditEntry } from '@centrespot/domain/audit/types';
import type { DraftKey } from '@centrespot/domain/board/types';
import type { MatchCrew } from '@centrespot/domain/crew/crew-change';
import type { NotificationRecord } from '@centrespot/domain/notifications/types';
import type { ReminderRecord } from '@centrespot/domain/reminders/types';
import type { LockOptions } from './filters';

export interface CrewWrites {
  /** Written in array order, so a withdrawal must precede the assignment that replaces it. */
  assignments: readonly AssignmentRecord[];
  newReminders: readonly ReminderRecord[];
  newNotifications: readonly NotificationRecord[];
  newAuditEntries: readonly AuditEntry[];
  deletedDraftKeys: readonly DraftKey[];
}

/** The reads and writes of a crew change, in as few statements as possible. */
export interface CrewRepository {
  /** As `MatchRepository.lock`, and reads the assignments under those locks. */
  lock(matchIds: readonly string[], options?: LockOptions): Promise<MatchCrew[]>;
  /** As `lock`, for the match of an assignment. */
  lockByAssignment(assignmentId: string): Promise<MatchCrew | undefined>;
  /**
   * In a transaction, it may resolve before the write has run, which then shares a round trip with
   * the next operation or the commit. A failure of the write rejects that operation or the commit.
   */
  save(writes: CrewWrites): Promise<void>;
}
