import { authEndpoints } from '@centrespot/domain/auth/endpoints';
import { DAY_MS } from '@centrespot/domain/common/time';
import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { expect } from 'vitest';
import { runSql } from '../../../test/database';
import type { TestUser } from '../../../test/department';
import { test } from '../../../test/fixtures';

async function getSyncStatus({ api }: TestUser) {
  return (await api.request(syncEndpoints.getSync)).status;
}

test('a token has 256 bits', ({ department }) => {
  expect(Buffer.from(department.admin.api.token!, 'base64url')).toHaveLength(32);
});

test('a token is not stored in clear', async ({ department, database }) => {
  const rows = await runSql(database.url, 'select * from sessions');

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(department.admin.api.token);
});

test('a token ends after 30 days without use', async ({ department, server }) => {
  server.clock.advanceBy(30 * DAY_MS);

  expect(await getSyncStatus(department.admin)).toBe(401);
});

test('each use extends a token by 30 days', async ({ department, server }) => {
  server.clock.advanceBy(30 * DAY_MS - 1);
  await getSyncStatus(department.admin);

  server.clock.advanceBy(30 * DAY_MS - 1);
  await server.runDueJobs();

  expect(await getSyncStatus(department.admin)).toBe(200);
});

test("signing out ends one device's token only", async ({ department }) => {
  const otherDevice = await department.signIn(department.admin);

  await department.admin.api.call(authEndpoints.signOut);

  expect(await getSyncStatus(department.admin)).toBe(401);
  expect(await getSyncStatus(otherDevice)).toBe(200);
});
