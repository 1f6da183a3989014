import { buildTestAssignmentRecord, buildTestUserRecord } from '@centrespot/domain/test/builders';
import { expect, onTestFinished } from 'vitest';
import { NO_CREW_WRITES } from '../../../test/crew-writes';
import { test } from '../../../test/fixtures';
import { testLogger } from '../../../test/test-server';
import type { StoreEvent } from '../store';
import { openPostgresStore } from './postgres-store';

const INVALID_FILTER = { ids: ['not a uuid'] };
const INVALID_WRITES = {
  ...NO_CREW_WRITES,
  assignments: [buildTestAssignmentRecord({ id: 'not a uuid' })],
};

test('a query sent behind a failed one rejects with the first error', async ({ server }) => {
  const result = server.store.runTransaction(({ users }) => {
    users.list(INVALID_FILTER).catch(() => undefined);
    return users.list({});
  });

  await expect(result).rejects.toThrow('invalid input syntax');
});

test('a transaction whose work ignores a failed query does not report success', async ({
  server,
}) => {
  const result = server.store.runTransaction(async ({ users }) => {
    await users.save([buildTestUserRecord()]);
    await users.list(INVALID_FILTER).catch(() => undefined);
  });

  await expect(result).rejects.toThrow('invalid input syntax');
  expect(await server.store.users.list({})).toEqual([]);
});

test('a failed write that is sent with the commit rejects the transaction', async ({ server }) => {
  const result = server.store.runTransaction(async ({ users, crews }) => {
    await users.save([buildTestUserRecord()]);
    await crews.save(INVALID_WRITES);
  });

  await expect(result).rejects.toThrow('invalid input syntax');
  expect(await server.store.users.list({})).toEqual([]);
});

test('a failed write that is sent with the commit publishes no event', async ({ server }) => {
  const events: StoreEvent[] = [];
  onTestFinished(server.store.subscribe((event) => events.push(event)));

  const result = server.store.runTransaction(async (transaction) => {
    await transaction.crews.save(INVALID_WRITES);
    await transaction.publish([{ type: 'alert_sent' }]);
  });
  await expect(result).rejects.toThrow();
  await server.store.publish([{ type: 'code_requested' }]);

  await expect.poll(() => events).toEqual([{ type: 'code_requested' }]);
});

test('a write after the end of its transaction is refused', async ({ server }) => {
  const crews = await server.store.runTransaction(async (transaction) => transaction.crews);

  await expect(crews.save(INVALID_WRITES)).rejects.toThrow('after the end of its transaction');
});

test('a query after the end of its transaction is refused', async ({ server }) => {
  const users = await server.store.runTransaction(async (transaction) => transaction.users);

  await expect(users.list({})).rejects.toThrow('after the end of its transaction');
});

test("timestamps do not depend on the database's time zone or date style", async ({
  database,
  server,
}) => {
  const user = buildTestUserRecord();
  await server.store.users.save([user]);
  const url = new URL(database.url);
  url.searchParams.set('options', '-c timezone=Asia/Kathmandu -c datestyle=German');
  const store = await openPostgresStore(url.href, testLogger);
  onTestFinished(store.close);

  expect(await store.users.list({})).toEqual([user]);
});
