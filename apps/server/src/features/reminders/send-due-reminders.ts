import { selectDeliverableReminders } from '@centrespot/domain/reminders/schedule';
import { uniq } from 'es-toolkit/array';
import type { Services, SystemContext } from '../../services';
import { queueNotifications } from '../notifications/queue-notifications';

const BATCH_SIZE = 200;

async function sendReminders(
  context: SystemContext,
  candidateRefereeIds: string[],
): Promise<boolean> {
  const { store, now } = context;
  const referees = await store.users.lock(candidateRefereeIds, { skipLocked: true });
  // Read under the locks, because another process may have sent or rebuilt them since.
  const reminders = await store.reminders.list({
    refereeIds: referees.map(({ id }) => id),
    dueAt: now,
  });
  if (reminders.length === 0) return false;

  const refereeIds = uniq(reminders.map(({ refereeId }) => refereeId));
  const syncVersions = await store.users.incrementSyncVersions(refereeIds, refereeIds);
  await store.reminders.save(reminders.map((reminder) => ({ ...reminder, sent: true })));
  // A deactivated referee keeps their reminder rows, because deactivation can be undone.
  const activeIds = new Set(referees.filter(({ active }) => active).map(({ id }) => id));
  const activeReminders = reminders.filter(({ refereeId }) => activeIds.has(refereeId));
  const drafts = selectDeliverableReminders(activeReminders, now).map(
    ({ refereeId, assignmentId, leadHours }) => ({
      kind: 'reminder' as const,
      userId: refereeId,
      assignmentId,
      leadHours,
    }),
  );
  await queueNotifications(context, drafts, syncVersions);
  await store.publish([{ type: 'sync_advanced', ids: refereeIds }]);
  return true;
}

/** Turns one batch of due reminders into notifications. Returns whether there were any. */
export async function sendDueReminders({ store, clock }: Services): Promise<boolean> {
  const now = clock.getNow();
  const dueReminders = await store.reminders.list({ dueAt: now, limit: BATCH_SIZE });
  if (dueReminders.length === 0) return false;
  const refereeIds = dueReminders.map(({ refereeId }) => refereeId);
  return store.runTransaction((transaction) =>
    sendReminders({ store: transaction, now }, refereeIds),
  );
}
