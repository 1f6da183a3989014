import { KICKOFF, NOW } from '@centrespot/domain/test/builders';
import type { Store } from '@centrespot/server/store/store';
import { expect } from 'vitest';
import { describeStoreContract, saveAlert, saveUser } from './test/store-contract';

async function saveRecipient(store: Store, alertId: string) {
  const recipient = { alertId, userId: (await saveUser(store)).id, readAt: null, syncVersion: 1 };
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
