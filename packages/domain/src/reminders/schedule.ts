import type { AssignmentRecord } from '../assignments/types';
import { addDuration, HOUR_MS, type Timestamp } from '../common/time';
import type { Reminder, ReminderRecord } from './types';

/** Returns one reminder per lead time that is still ahead, if `assignment` is accepted. */
export function buildReminders(
  assignment: Pick<AssignmentRecord, 'id' | 'refereeId' | 'status' | 'kickoffAt'>,
  reminderLeadHours: readonly number[],
  now: Timestamp,
): ReminderRecord[] {
  if (assignment.status !== 'accepted') return [];
  return reminderLeadHours
    .map((leadHours) => ({
      assignmentId: assignment.id,
      refereeId: assignment.refereeId,
      leadHours,
      sendAt: addDuration(assignment.kickoffAt, -leadHours * HOUR_MS),
      sent: false,
    }))
    .filter(({ sendAt }) => sendAt > now);
}

function getReminderKickoff(reminder: Reminder): Timestamp {
  return addDuration(reminder.sendAt, reminder.leadHours * HOUR_MS);
}

/**
 * Selects which of `dueReminders` to deliver. After downtime, that excludes reminders for started
 * matches and those superseded by a shorter lead time of the same assignment.
 */
export function selectDeliverableReminders(
  dueReminders: readonly ReminderRecord[],
  now: Timestamp,
): ReminderRecord[] {
  return dueReminders.filter((reminder) => {
    const isSuperseded = dueReminders.some(
      (other) =>
        other.assignmentId === reminder.assignmentId && other.leadHours < reminder.leadHours,
    );
    return !isSuperseded && now < getReminderKickoff(reminder);
  });
}

/** Returns the id that the server's message and the device's local notification share. */
export function getReminderId(reminder: Pick<Reminder, 'assignmentId' | 'leadHours'>): string {
  return `reminder-${reminder.assignmentId}-${reminder.leadHours}`;
}
