import { addDuration, MINUTE_MS } from '@centrespot/domain/common/time';
import { buildNotificationRecord } from '@centrespot/domain/notifications/notification-record';
import type { NotificationRecord } from '@centrespot/domain/notifications/types';
import { createTestId, NOW } from '@centrespot/domain/test/builders';
import type { Store } from '@centrespot/server/store/store';
import { expect } from 'vitest';
import { describeStoreContract, saveUser } from './test/store-contract';

const EARLIER = addDuration(NOW, -MINUTE_MS);
const LATER = addDuration(NOW, MINUTE_MS);

async function saveNotification(store: Store, fields: Partial<NotificationRecord> = {}) {
  const userId = fields.userId ?? (await saveUser(store)).id;
  const identity = { id: createTestId(), sequence: 1 };
  const record = {
    ...buildNotificationRecord({ kind: 'alert', userId }, identity, NOW),
    mailDueAt: NOW,
    ...fields,
  };
  await store.notifications.insert([record]);
  return record;
}

function claimFirstRecipient(store: Store) {
  return store.runTransaction(({ notifications }) =>
    notifications.claimDueMail({
      now: NOW,
      leaseUntil: LATER,
      kindOrder: ['offer', 'alert'],
      limit: 1,
    }),
  );
}

describeStoreContract('the mail queue', (test) => {
  test('leases by kind before due time', async ({ store }) => {
    await saveNotification(store, { kind: 'alert', mailDueAt: EARLIER });
    const offer = await saveNotification(store, { kind: 'offer' });

    expect(await claimFirstRecipient(store)).toEqual([
      { ...offer, mailDueAt: LATER, mailAttemptCount: 1 },
    ]);
  });

  test('claims nothing before it is due', async ({ store }) => {
    await saveNotification(store, { mailDueAt: addDuration(NOW, 1) });

    expect(await claimFirstRecipient(store)).toEqual([]);
  });

  test("adds the user's new records to a claim, but not their leased ones", async ({ store }) => {
    const { id, userId } = await saveNotification(store);
    const newRecord = await saveNotification(store, { userId, mailDueAt: LATER });
    await saveNotification(store, { userId, mailDueAt: LATER, mailAttemptCount: 1 });

    const records = await claimFirstRecipient(store);

    expect(new Set(records.map((record) => record.id))).toEqual(new Set([id, newRecord.id]));
  });

  test('counts a failure as resolved by a later sent mail only', async ({ store }) => {
    const { userId } = await saveNotification(store, { mailStatus: 'failed', sequence: 1 });
    await saveNotification(store, { userId, mailStatus: 'sent', sequence: 2 });
    const failure = await saveNotification(store, { userId, mailStatus: 'failed', sequence: 3 });

    expect(await store.notifications.listUnresolvedFailures()).toEqual([failure]);
  });

  test('summarises queued, delayed and failed records', async ({ store }) => {
    await saveNotification(store, { createdAt: EARLIER });
    await saveNotification(store, { mailError: 'Timeout' });
    await saveNotification(store, { mailStatus: 'failed', mailError: '550' });
    await saveNotification(store, { mailStatus: 'sent' });

    expect(await store.notifications.summarizeMailQueue()).toEqual({
      queuedCount: 2,
      oldestQueuedAt: EARLIER,
      delayedCount: 1,
      oldestDelayedAt: NOW,
      delayError: 'Timeout',
      failedCount: 1,
    });
  });
});
