import { addDuration } from '@centrespot/domain/common/time';
import { buildNotificationRecord } from '@centrespot/domain/notifications/notification-record';
import type { NotificationRecord } from '@centrespot/domain/notifications/types';
import { createTestId, NOW } from '@centrespot/domain/test/builders';
import type { NotificationFilter } from '@centrespot/server/store/notifications';
import type { Store } from '@centrespot/server/store/store';
import { expect } from 'vitest';
import { describeStoreContract, saveAssignment, saveUser } from './test/store-contract';

async function saveNotification(store: Store, fields: Partial<NotificationRecord> = {}) {
  const userId = fields.userId ?? (await saveUser(store)).id;
  const identity = { id: createTestId(), sequence: 1 };
  const record = {
    ...buildNotificationRecord({ kind: 'offer', userId }, identity, NOW),
    ...fields,
  };
  await store.notifications.insert([record]);
  return record;
}

describeStoreContract('notifications', (test) => {
  test.for<[keyof NotificationFilter, (record: NotificationRecord) => unknown]>([
    ['ids', ({ id }) => [id]],
    ['userIds', ({ userId }) => [userId]],
    ['assignmentIds', ({ assignmentId }) => [assignmentId]],
    ['isDelivered', () => false],
    ['sequenceUntil', () => 1],
    ['mailStatus', () => 'queued'],
    ['retainUntilBefore', () => NOW],
  ])('list selects by %s', async ([field, getValue], { store }) => {
    await saveNotification(store, {
      deliveredAt: NOW,
      sequence: 2,
      mailStatus: 'sent',
      retainUntil: NOW,
    });
    const record = await saveNotification(store, {
      assignmentId: (await saveAssignment(store)).id,
      retainUntil: addDuration(NOW, -1),
    });

    expect(await store.notifications.list({ [field]: getValue(record) })).toEqual([record]);
  });

  test("listAfter applies each user's own cursor and orders by sequence", async ({ store }) => {
    const { userId } = await saveNotification(store, { sequence: 5 });
    const laterRecord = await saveNotification(store, { userId, sequence: 6 });
    const otherUserRecord = await saveNotification(store, { sequence: 2 });
    await saveNotification(store, { sequence: 9 });

    const records = await store.notifications.listAfter([
      { userId, sequence: 5 },
      { userId: otherUserRecord.userId, sequence: 1 },
    ]);

    expect(records).toMatchObject([
      { id: otherUserRecord.id, userId: otherUserRecord.userId, sequence: 2 },
      { id: laterRecord.id, userId, sequence: 6 },
    ]);
  });

  test('update patches the matching records and counts them', async ({ store }) => {
    const record = await saveNotification(store);
    const otherRecord = await saveNotification(store, { sequence: 2 });

    expect(await store.notifications.update({ ids: [record.id] }, { deliveredAt: NOW })).toBe(1);
    expect(await store.notifications.list({})).toEqual([
      { ...record, deliveredAt: NOW },
      otherRecord,
    ]);
  });

  test('delete removes the matching records', async ({ store }) => {
    const { id } = await saveNotification(store);
    const remainingRecord = await saveNotification(store);

    await store.notifications.delete({ ids: [id] });

    expect(await store.notifications.list({})).toEqual([remainingRecord]);
  });
});
