import { buildTestUserRecord } from '@centrespot/domain/test/builders';
import { expect, onTestFinished } from 'vitest';
import { test } from '../../../test/fixtures';
import { testLogger } from '../../../test/test-server';
import { openPostgresStore } from './postgres-store';

const INVALID_FILTER = { ids: ['not a uuid'] };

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
