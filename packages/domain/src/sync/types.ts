import type { ReceivedAlert } from '../alerts/types';
import type { RefereeAssignment } from '../assignments/types';
import type { Timestamp } from '../common/time';
import type { Reminder } from '../reminders/types';
import type { User } from '../users/types';

/** Each assignment is in exactly one list. */
export interface AssignmentLists {
  /** Pending, soonest kick-off first. */
  inbox: RefereeAssignment[];
  /** Accepted and not yet completed, soonest kick-off first. */
  calendar: RefereeAssignment[];
  /** The rest, latest kick-off first. */
  history: RefereeAssignment[];
}

export interface SyncResponse extends AssignmentLists {
  serverTime: Timestamp;
  cursor: string;
  /** False for a delta. True without `since`, and for a cursor that this database never issued. */
  isComplete: boolean;
  user: User;
  alerts: ReceivedAlert[];
  /** The whole list, or absent when it is unchanged. */
  reminders?: Reminder[];
}

/** The result of applying every response so far. */
export interface SyncState {
  cursor: string;
  user: User;
  /** Soonest kick-off first. */
  assignments: RefereeAssignment[];
  /** Newest first. */
  alerts: ReceivedAlert[];
  reminders: Reminder[];
}
