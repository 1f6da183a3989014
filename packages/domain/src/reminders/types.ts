import type { Timestamp } from '../common/time';

export interface Reminder {
  assignmentId: string;
  leadHours: number;
  sendAt: Timestamp;
  sent: boolean;
}

export interface ReminderRecord extends Reminder {
  refereeId: string;
}
