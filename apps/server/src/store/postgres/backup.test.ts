import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { describe, expect, onTestFinished } from 'vitest';
import { ApiClient } from '../../../test/api-client';
import { createTestDatabase } from '../../../test/database';
import { readAllRows, runPostgresTool } from '../../../test/database-dump';
import { Department } from '../../../test/department';
import { openEventClient } from '../../../test/event-client';
import { test } from '../../../test/fixtures';
import { deliverMail } from '../../../test/mail';
import { startTestServer, testLogger } from '../../../test/test-server';
import { openPostgresStore } from './postgres-store';

const { getSync } = syncEndpoints;

/** Runs the commands of docs/operations.md, and returns the URL of the restored database. */
async function backUpAndRestore(databaseUrl: string) {
  const directory = await mkdtemp(join(tmpdir(), 'centrespot-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const dumpPath = join(directory, 'centrespot.dump');
  await runPostgresTool('pg_dump', databaseUrl, ['--format=custom', `--file=${dumpPath}`]);

  const restored = await createTestDatabase();
  onTestFinished(restored.drop);
  await runPostgresTool('pg_restore', restored.url, [
    '--single-transaction',
    '--no-owner',
    dumpPath,
  ]);
  return restored.url;
}

async function startServerOn(databaseUrl: string) {
  const server = await startTestServer(await openPostgresStore(databaseUrl, testLogger));
  onTestFinished(server.close);
  return server;
}

/** A phone syncs an offer made after the backup. The restored server then makes two others. */
async function restoreBehindPhone(department: Department, databaseUrl: string) {
  const referee = await department.createReferee();
  const restoredUrl = await backUpAndRestore(databaseUrl);
  await department.sendOffer(await department.createMatch(), referee);
  const { cursor } = await referee.api.call(getSync);

  const restoredServer = await startServerOn(restoredUrl);
  const restoredDepartment = await Department.create(restoredServer);
  await restoredDepartment.sendOffer(await restoredDepartment.createMatch(), referee);
  await restoredDepartment.sendOffer(await restoredDepartment.createMatch(), referee);
  return { api: new ApiClient(restoredServer.url, referee.api.token), cursor };
}

describe('a database restored from pg_dump', () => {
  test('holds every row of the original', async ({ department, database }) => {
    await department.createAcceptedAssignment();

    const restoredUrl = await backUpAndRestore(database.url);

    expect(await readAllRows(restoredUrl)).toEqual(await readAllRows(database.url));
  });

  test('sends the mail that was queued', async ({ department, database }) => {
    const { referee } = await department.createPendingAssignment();

    const restoredServer = await startServerOn(await backUpAndRestore(database.url));

    expect(await deliverMail(restoredServer)).toMatchObject([{ to: referee.email }]);
  });

  test('answers a cursor from after the backup with a complete sync', async ({
    department,
    database,
  }) => {
    const { api, cursor } = await restoreBehindPhone(department, database.url);

    const sync = await api.call(getSync, { query: { since: cursor } });

    expect(sync).toMatchObject({ isComplete: true, inbox: { length: 2 } });
  });

  test('returns to deltas after that sync', async ({ department, database }) => {
    const { api } = await restoreBehindPhone(department, database.url);
    const { cursor } = await api.call(getSync);

    expect(await api.call(getSync, { query: { since: cursor } })).toMatchObject({
      isComplete: false,
      inbox: [],
    });
  });

  test('skips no notification for an event id from after the backup', async ({
    department,
    database,
  }) => {
    const { api, cursor } = await restoreBehindPhone(department, database.url);

    const client = await openEventClient(api, cursor);

    await expect.poll(client.listMessages).toHaveLength(2);
  });
});

test('a restart without a restore keeps sync cursors valid', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const { admin } = await Department.create(await startServerOn(database.url));
  const { cursor } = await admin.api.call(getSync);

  await startServerOn(database.url);

  expect((await admin.api.call(getSync, { query: { since: cursor } })).isComplete).toBe(false);
});
