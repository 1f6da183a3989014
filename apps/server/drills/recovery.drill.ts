import { authEndpoints } from '@centrespot/domain/auth/endpoints';
import { uniqBy } from 'es-toolkit/array';
import { expect, onTestFinished, vi } from 'vitest';
import type { Store } from '../src/store/store';
import { runSql } from '../test/database';
import { countQueuedMail, test } from '../test/drill-fixtures';
import { openEventClient } from '../test/event-client';
import { MixedLoad } from '../test/mixed-load';
import type { ServerProcess } from '../test/server-process';
import { startSmtpListener, type SmtpListener } from '../test/smtp-listener';

/** A withdrawal stays true, and must be mailed, unless the referee got the same slot again. */
async function listUnmailedWithdrawals(store: Store, relay: SmtpListener) {
  const withdrawals = uniqBy(
    (await store.assignments.list({})).reverse(),
    ({ matchId, role, refereeId }) => `${matchId} ${role} ${refereeId}`,
  ).filter(({ status }) => status === 'withdrawn');
  const sections = relay.messages
    .flatMap(({ text }) => text.split('----'))
    .filter((section) => section.includes('Assignment withdrawn'));
  return withdrawals.filter(({ id }) => !sections.some((section) => section.includes(id)));
}

test('twenty kill -9 under load lose no acknowledged write or its mail', async ({
  department,
  insertReferees,
  relay,
  server,
  store,
}) => {
  const load = new MixedLoad(department, await insertReferees(41), [server.url]);
  onTestFinished(() => load.stop());
  await load.start();

  for (let killCount = 0; killCount < 20; killCount += 1) {
    await load.waitForWrites(30);
    await server.stop('SIGKILL');
    await server.start();
  }
  await load.stop();

  expect(await load.listLostWrites(store)).toEqual([]);
  await expect.poll(() => countQueuedMail(store)).toBe(0);
  expect(await listUnmailedWithdrawals(store, relay)).toEqual([]);
});

function dropConnections(databaseUrl: string) {
  return runSql(
    databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
  );
}

test('dropped database connections cause only 503s and lose nothing', async ({
  database,
  department,
  insertReferees,
  relay,
  server,
  store,
}) => {
  const load = new MixedLoad(department, await insertReferees(41), [server.url]);
  onTestFinished(() => load.stop());
  await load.start();

  for (let dropCount = 0; dropCount < 20; dropCount += 1) {
    await dropConnections(database.url);
    await load.waitForWrites(40);
  }
  await load.stop();

  expect(load.statuses).toEqual(new Set([200, 409, 503]));
  expect(await load.listLostWrites(store)).toEqual([]);
  await expect.poll(() => countQueuedMail(store)).toBe(0);
  expect(await listUnmailedWithdrawals(store, relay)).toEqual([]);
});

test('events flow again after the database dropped every connection', async ({
  database,
  department,
  insertReferees,
}) => {
  const [referee] = await insertReferees(1);
  const match = await department.createMatch();
  const interruptedClient = await openEventClient(referee.api);

  await dropConnections(database.url);
  await expect.poll(() => interruptedClient.isOpen).toBe(false);

  const client = await openEventClient(referee.api, interruptedClient.lastEventId);
  await department.sendOffer(match, referee);
  await expect.poll(client.listMessages).toMatchObject([{ kind: 'offer' }]);
});

/** Like a service manager, follows SIGTERM with SIGKILL after a timeout. Returns the exit code. */
function terminateServer(server: ServerProcess) {
  const killTimer = setTimeout(() => void server.stop('SIGKILL'), 8000);
  return server.stop('SIGTERM').finally(() => clearTimeout(killTimer));
}

test('SIGTERM does not wait for a silent relay', async ({ department, relay, server, store }) => {
  await relay.close();
  const onRcptTo = vi.fn();
  onTestFinished((await startSmtpListener(relay.port, { onRcptTo })).close);
  await department.createReferee();
  await expect.poll(() => onRcptTo).toHaveBeenCalled();

  expect(await terminateServer(server)).toBe(0);
  expect(await countQueuedMail(store)).toBe(1);
});

test('SIGTERM under load ends open streams and exits cleanly', async ({
  department,
  insertReferees,
  server,
  store,
}) => {
  const referees = await insertReferees(101);
  const clients = await Promise.all(referees.map(({ api }) => openEventClient(api)));
  const load = new MixedLoad(department, referees, [server.url]);
  onTestFinished(() => load.stop());
  await load.start();
  await load.waitForWrites(50);

  const exitCode = await terminateServer(server);
  await load.stop();

  expect(exitCode).toBe(0);
  expect(load.statuses).not.toContain(500);
  expect(await load.listLostWrites(store)).toEqual([]);
  await expect.poll(() => clients.filter(({ isOpen }) => isOpen)).toEqual([]);
});

test('old codes, sessions and notifications are pruned', async ({
  database,
  department,
  server,
  store,
}) => {
  const { referee } = await department.createPendingAssignment();
  await referee.api.call(authEndpoints.requestCode, { body: { email: referee.email } });
  await expect.poll(() => countQueuedMail(store)).toBe(0);
  await server.stop('SIGTERM');
  await runSql(
    database.url,
    `update one_time_codes set "expiresAt" = now() - interval '2 hours';
     update sessions set "lastUsedAt" = now() - interval '31 days' where "userId" = '${referee.id}';
     update notifications set "retainUntil" = now() where kind = 'invitation'`,
  );

  await server.start();

  const countRows = () =>
    runSql(
      database.url,
      `select (select count(*)::int from one_time_codes) as codes,
        (select count(*)::int from sessions) as sessions,
        (select count(*)::int from notifications) as notifications`,
    );
  await expect.poll(countRows).toEqual([{ codes: 0, sessions: 1, notifications: 1 }]);
});
