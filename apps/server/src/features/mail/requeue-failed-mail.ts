import type { SystemContext } from '../../services';

/** Queues a user's refused mail again. The mail job skips whatever has become untrue. */
export async function requeueFailedMail(
  { store, now }: SystemContext,
  userId: string,
): Promise<void> {
  const requeuedCount = await store.notifications.update(
    { userIds: [userId], mailStatus: 'failed' },
    { mailStatus: 'queued', mailDueAt: now, mailAttemptCount: 0, mailError: null },
  );
  if (requeuedCount > 0) await store.publish([{ type: 'staff_data_changed', topic: 'matches' }]);
}
