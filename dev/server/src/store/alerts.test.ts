import { createTestId, KICKOFF, NOW } from '@centrespot/domain/test/builders';
import type { Store } from '@centrespot/server/store/store';
import { expect } from 'vitest';
import { describeStoreContract, saveUser } from './test/store-contract';

async function saveAlert(store: Store, sentAt = NOW) {
  const { id: sentBy } = await saveUser(store, { role: 'assigner' });
  const alert = {
    id: createTestId(),
    title: 'Fitness test',
    body: 'Saturday',
    audienceCategory: null,
    sentBy,
    sentAt,
  };
  await store.alerts.insert(alert);
  return alert;
}

async function saveRecipient(store: Store, alertId: string, syncVersion = 1) {
  const recipient = { alertId, userId: (await saveUser(store)).id, readAt: null, syncVersion };
  await store.alerts.saveRecipients([recipient]);
  return recipient;
}

describeStoreContract('alerts', (test) => {
  test('pages run from the newest to the oldest', async ({ store }) => {
    const newest = await saveAlert(store, KICKOFF);
    const oldest = await saveAlert(store, NOW);

    expect(await store.alerts.list({ limit: 1 })).toEqual([newest]);
    expect(await store.alerts.list({ afterId: newest.id })).toEqual([oldest]);
  });

  test("counts cover the alert's own recipients and readers", async ({ store }) => {
    await saveRecipient(store, (await saveAlert(store)).id);
    const alert = await saveAlert(store);
    await saveRecipient(store, alert.id);
    const reader = await saveRecipient(store, alert.id);

    await store.alerts.saveRecipients([{ ...reader, readAt: NOW }]);

    expect(await store.alerts.listWithCounts({ ids: [alert.id] })).toEqual([
      { ...alert, recipientCount: 2, readCount: 1 },
    ]);
  });

  test("listReceived returns the user's alerts with their read state, newest first", async ({
    store,
  }) => {
    const oldest = await saveAlert(store, NOW);
    const newest = await saveAlert(store, KICKOFF);
    await saveRecipient(store, (await saveAlert(store)).id);
    const recipient = await saveRecipient(store, newest.id);
    await store.alerts.saveRecipients([{ ...recipient, alertId: oldest.id, readAt: NOW }]);

    expect(await store.alerts.listReceived(recipient.userId)).toEqual([
      { ...newest, readAt: null },
      { ...oldest, readAt: NOW },
    ]);
  });

  test('listReceived selects the versions after syncVersionAfter', async ({ store }) => {
    const { userId } = await saveRecipient(store, (await saveAlert(store)).id, 2);

    expect(await store.alerts.listReceived(userId, 1)).toHaveLength(1);
    expect(await store.alerts.listReceived(userId, 2)).toEqual([]);
  });

  test.for(['alertIds', 'userId'] as const)(
    'listRecipients selects by %s',
    async (field, { store }) => {
      await saveRecipient(store, (await saveAlert(store)).id, 1);
      const recipient = await saveRecipient(store, (await saveAlert(store)).id, 2);
      const values = {
        alertIds: [recipient.alertId],
        userId: recipient.userId,
      };

      expect(await store.alerts.listRecipients({ [field]: values[field] })).toEqual([recipient]);
    },
  );
});
