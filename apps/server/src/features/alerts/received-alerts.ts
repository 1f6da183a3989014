import type { ReceivedAlert } from '@centrespot/domain/alerts/types';
import { getRequired } from '@centrespot/domain/common/lookup';
import type { UseCaseContext } from '../../services';

export async function listReceivedAlerts(
  { store, actor }: UseCaseContext,
  syncVersionAfter?: number,
): Promise<ReceivedAlert[]> {
  const records = await store.alerts.listRecipients({ userId: actor.id, syncVersionAfter });
  if (records.length === 0) return [];
  const readAtByAlertId = new Map(records.map(({ alertId, readAt }) => [alertId, readAt]));
  const alerts = await store.alerts.list({ ids: [...readAtByAlertId.keys()] });
  return alerts.map((alert) => ({ ...alert, readAt: readAtByAlertId.get(alert.id) ?? null }));
}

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
