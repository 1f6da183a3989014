import type { AssignmentRecord } from '@centrespot/domain/assignments/types';
import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import type { Timestamp } from '@centrespot/domain/common/time';
import { buildReminders } from '@centrespot/domain/reminders/schedule';
import type { ReminderRecord } from '@centrespot/domain/reminders/types';
import type { User } from '@centrespot/domain/users/types';
import type { SystemContext } from '../../services';

export function buildAssignmentReminders(
  assignments: readonly AssignmentRecord[],
  refereeById: ReadonlyMap<string, Pick<User, 'reminderLeadHours'>>,
  now: Timestamp,
): ReminderRecord[] {
  return assignments.flatMap((assignment) => {
    const { reminderLeadHours } = getRequired(refereeById, assignment.refereeId);
    return buildReminders(assignment, reminderLeadHours, now);
  });
}

/** Replaces the reminders of the user's upcoming matches. The caller holds the user's lock. */
export async function rebuildUserReminders(
  { store, now }: SystemContext,
  user: User,
): Promise<void> {
  const assignments = await store.assignments.list({
    refereeIds: [user.id],
    statuses: ['accepted'],
    kickoffFrom: now,
  });
  await Promise.all([
    store.reminders.deleteByAssignment(assignments.map(({ id }) => id)),
    store.reminders.save(buildAssignmentReminders(assignments, indexById([user]), now)),
  ]);
}
