import { randomUUID } from 'node:crypto';
import type { SendAlertInput } from '@centrespot/domain/alerts/schemas';
import type { Alert, AlertDetail, SentAlert } from '@centrespot/domain/alerts/types';
import { requireFirst } from '@centrespot/domain/common/errors';
import type { UseCaseContext } from '../../services';
import { queueNotifications } from '../notifications/queue-notifications';

export async function sendAlert(
  context: UseCaseContext,
  input: SendAlertInput,
): Promise<SentAlert> {
  const { store, actor, now } = context;
  const { title, body, audienceCategory = null } = input;
  const alert: Alert = {
    id: randomUUID(),
    title,
    body,
    audienceCategory,
    sentBy: actor.id,
    sentAt: now,
  };
  const referees = await store.users.listNames({
    roles: ['referee'],
    active: true,
    category: audienceCategory ?? undefined,
  });

  const syncVersions = await store.users.incrementSyncVersions(referees.map(({ id }) => id));
  const recipients = [...syncVersions].map(([userId, syncVersion]) => ({
    alertId: alert.id,
    userId,
    readAt: null,
    syncVersion,
  }));
  const drafts = referees.map(({ id }) => ({
    kind: 'alert' as const,
    userId: id,
    alertId: alert.id,
  }));
  await Promise.all([
    store.alerts.insert(alert),
    store.alerts.saveRecipients(recipients),
    queueNotifications(context, drafts, syncVersions),
  ]);
  // Not `sync_advanced`: the stream carries the alert, so that the recipients do not all sync.
  await store.publish([{ type: 'alert_sent' }, { type: 'staff_data_changed', topic: 'alerts' }]);
  return { ...alert, recipientCount: referees.length, readCount: 0 };
}

export async function getSentAlert(
  { store }: UseCaseContext,
  alertId: string,
): Promise<AlertDetail> {
  const alert = requireFirst(await store.alerts.listWithCounts({ ids: [alertId] }));
  const records = await store.alerts.listRecipients({ alertIds: [alertId] });
  const readAtByUserId = new Map(records.map(({ userId, readAt }) => [userId, readAt]));
  const users = await store.users.listNames({ ids: [...readAtByUserId.keys()] });
  const recipients = users.map(({ id, fullName }) => ({
    userId: id,
    fullName,
    readAt: readAtByUserId.get(id) ?? null,
  }));
  return { ...alert, recipients };
}
