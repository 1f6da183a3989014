import type { ReceivedAlert } from '../alerts/types';
import type { RefereeAssignment } from '../assignments/types';
import type { AuditEntry } from '../audit/types';
import type { SessionRecord } from '../auth/types';
import type { AvailabilityBlock } from '../availability/types';
import type { Timestamp } from '../common/time';
import type { ImportHistory } from '../imports/types';
import type { NotificationRecord } from '../notifications/types';
import type { Reminder } from '../reminders/types';
import type { User } from '../users/types';

/** A signed-in device. `lastUsedAt` is accurate to an hour. */
export interface DeviceSession extends Omit<SessionRecord, 'userId' | 'tokenHash'> {
  /** Whether this session made the request. */
  isCurrent: boolean;
}

/** What the server stores about one user, without secrets and without data about other users. */
export interface PersonalData {
  exportedAt: Timestamp;
  user: User;
  hasCalendarFeed: boolean;
  sessions: DeviceSession[];
  assignments: Omit<RefereeAssignment, 'crew'>[];
  reminders: Reminder[];
  availability: AvailabilityBlock[];
  importHistory: ImportHistory[];
  alerts: ReceivedAlert[];
  notifications: NotificationRecord[];
  timeline: Omit<AuditEntry, 'actorId'>[];
}
