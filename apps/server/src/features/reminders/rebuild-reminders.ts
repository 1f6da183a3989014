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
  await store.reminders.deleteByAssignment(assignments.map(({ id }) => id));
  await store.reminders.save(
    assignments.flatMap((assignment) =>
      buildReminders(
        assignment,
        getRequired(refereeById, assignment.refereeId).reminderLeadHours,
        now,
      ),
    ),
  );
}

export async function rebuildUserReminders(context: SystemContext, user: User): Promise<void> {
  const assignments = await context.store.assignments.list({
    refereeIds: [user.id],
    statuses: ['accepted'],
    kickoffFrom: context.now,
  });
  await rebuildReminders(context, assignments, indexById([user]));
}
