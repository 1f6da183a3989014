import { getRequired } from '@centrespot/domain/common/lookup';
import type { UseCaseContext } from '../../services';

/** Ignores ids of alerts that the user did not receive or has already read. */
export async function markAlertsRead(
  { store, actor, now }: UseCaseContext,
  alertIds: readonly string[],
): Promise<void> {
  await store.users.lock([actor.id]);
  const records = await store.alerts.listRecipients({ userId: actor.id, alertIds });
  const unreadRecords = records.filter(({ readAt }) => readAt === null);
  if (unreadRecords.length === 0) return;

  const syncVersion = getRequired(await store.users.incrementSyncVersions([actor.id]), actor.id);
  await store.alerts.saveRecipients(
    unreadRecords.map((record) => ({ ...record, readAt: now, syncVersion })),
  );
  await store.publish([
    { type: 'sync_advanced', ids: [actor.id] },
    { type: 'staff_data_changed', topic: 'alerts' },
  ]);
}
