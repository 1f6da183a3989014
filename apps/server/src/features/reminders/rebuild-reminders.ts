import type { AssignmentRecord } from '@centrespot/domain/assignments/types';
import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import { buildReminders } from '@centrespot/domain/reminders/schedule';
import type { User } from '@centrespot/domain/users/types';
import type { SystemContext } from '../../services';

/** Replaces the reminders of `assignments`. The caller holds the locks of their referees. */
export async function rebuildReminders(
  { store, now }: SystemContext,
  assignments: readonly AssignmentRecord[],
  refereeById: ReadonlyMap<string, User>,
): Promise<void> {
  const reminders = assignments.flatMap((assignment) => {
    const { reminderLeadHours } = getRequired(refereeById, assignment.refereeId);
    return buildReminders(assignment, reminderLeadHours, now);
  });
  await Promise.all([
    store.reminders.deleteByAssignment(assignments.map(({ id }) => id)),
    store.reminders.save(reminders),
  ]);
}

export async function rebuildUserReminders(context: SystemContext, user: User): Promise<void> {
  const assignments = await context.store.assignments.list({
    refereeIds: [user.id],
    statuses: ['accepted'],
    kickoffFrom: context.now,
  });
  await rebuildReminders(context, assignments, indexById([user]));
}
