import { buildTestUserRecord, createTestId } from '@centrespot/domain/test/builders';
import type { Store, StoreEvent } from '@centrespot/server/store/store';
import { expect } from 'vitest';
import { describeStoreContract, saveUser } from './test/store-contract';

function recordEvents(store: Store) {
  const events: StoreEvent[] = [];
  store.subscribe((event) => events.push(event));
  return events;
}

describeStoreContract('a transaction', (test) => {
  test('keeps its writes and returns its result', async ({ store }) => {
    const user = await store.runTransaction((transaction) => saveUser(transaction));

    expect(await store.users.list({})).toEqual([user]);
  });

  test('discards its writes when it throws', async ({ store }) => {
    const user = await saveUser(store);

    const result = store.runTransaction(async ({ users }) => {
      await users.save([{ ...user, fullName: 'Changed' }, buildTestUserRecord()]);
      throw new Error('rollback');
    });

    await expect(result).rejects.toThrow('rollback');
    expect(await store.users.list({})).toEqual([user]);
  });

  test('loses no update to a record that it has locked', async ({ store }) => {
    const { id } = await saveUser(store, { fullName: '' });

    await Promise.all(
      Array.from({ length: 5 }, () =>
        store.runTransaction(async ({ users }) => {
          const [user] = await users.lock([id]);
          await users.save([{ ...user!, fullName: `${user!.fullName}x` }]);
        }),
      ),
    );

    expect(await store.users.list({})).toMatchObject([{ fullName: 'xxxxx' }]);
  });

  test('runs operations that start together in the order of the calls', async ({ store }) => {
    const user = buildTestUserRecord();

    const results = await store.runTransaction(({ users }) =>
      Promise.all([
        users.list({}),
        users.save([user]),
        users.lock([user.id]),
        users.incrementSyncVersions([user.id]),
      ]),
    );

    expect(results).toEqual([[], undefined, [user], new Map([[user.id, 1]])]);
  });

  test('publishes its events only if it commits', async ({ store }) => {
    const events = recordEvents(store);

    const result = store.runTransaction(async (transaction) => {
      await transaction.publish([{ type: 'alert_sent' }]);
      throw new Error('rollback');
    });
    await expect(result).rejects.toThrow('rollback');
    await store.runTransaction((transaction) => transaction.publish([{ type: 'code_requested' }]));

    await expect.poll(() => events).toEqual([{ type: 'code_requested' }]);
  });
});

describeStoreContract('an event', (test) => {
  test('delivers more ids than one NOTIFY payload holds', async ({ store }) => {
    const events = recordEvents(store);
    const ids = Array.from({ length: 1000 }, createTestId);

    await store.publish([{ type: 'sync_advanced', ids }]);

    await expect
      .poll(() => events.flatMap((event) => ('ids' in event ? event.ids : [])))
      .toEqual(ids);
  });

  test('is dropped when its list of ids is empty', async ({ store }) => {
    const events = recordEvents(store);

    await store.publish([{ type: 'sessions_revoked', ids: [] }, { type: 'alert_sent' }]);

    await expect.poll(() => events).toEqual([{ type: 'alert_sent' }]);
  });
});
