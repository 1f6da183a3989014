import type { NotificationRecord, PushMessage } from '@centrespot/domain/notifications/types';
import type { UserRecord } from '@centrespot/domain/users/types';
import type { UseCaseContext } from '../../services';
import type { Repositories } from '../../store/store';
import { toPushMessages } from './push-messages';
import { resolveNotifications } from './resolve-notifications';

function listUndeliveredRecords(
  store: Repositories,
  user: UserRecord,
): Promise<NotificationRecord[]> {
  return store.notifications.list({
    userIds: [user.id],
    isDelivered: false,
    sequenceUntil: user.syncVersion,
  });
}

/** Returns the sequence after which a stream starts: `lastEventId`, or what no device has yet. */
export async function getResumeSequence(
  store: Repositories,
  user: UserRecord,
  lastEventId: string | null,
): Promise<number> {
  if (lastEventId !== null && /^\d+$/.test(lastEventId)) {
    return Math.min(Number(lastEventId), user.syncVersion);
  }
  const [oldestRecord] = await listUndeliveredRecords(store, user);
  return oldestRecord ? oldestRecord.sequence - 1 : user.syncVersion;
}

export async function listUndeliveredMessages(
  context: UseCaseContext,
): Promise<{ cursor: string; messages: PushMessage[] }> {
  const records = await listUndeliveredRecords(context.store, context.actor);
  const messages = toPushMessages(await resolveNotifications(context, records));
  return { cursor: String(context.actor.syncVersion), messages };
}

export async function acknowledgeMessages(
  { store, actor, now }: UseCaseContext,
  cursor: string,
): Promise<void> {
  const filter = { userIds: [actor.id], isDelivered: false, sequenceUntil: Number(cursor) };
  const records = await store.notifications.list(filter);
  if (records.length === 0) return;
  await store.notifications.update(filter, { deliveredAt: now });
  // Only assignments have receipts. An alert would send staff one invalidation per recipient.
  if (records.some(({ assignmentId }) => assignmentId !== null)) {
    await store.publish([{ type: 'staff_data_changed', topic: 'matches' }]);
  }
}
