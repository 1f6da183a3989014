import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { authEndpoints } from '@centrespot/domain/auth/endpoints';
import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import { ApiClient } from '@centrespot/server/test/api-client';
import { createTestDatabase, runSql } from '@centrespot/server/test/database';
import { expect, onTestFinished, test } from 'vitest';
import { startDevServer } from './dev-server';
import { LOGINS } from './logins';
import { readDevOptions } from './options';

async function findFreePorts() {
  const servers = [createServer(), createServer()];
  await Promise.all(servers.map((server) => once(server.listen(0, '127.0.0.1'), 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

async function startServer(args: string[] = [], environment = {}) {
  const [port, mailboxPort] = await findFreePorts();
  const options = readDevOptions(
    [...args, `--port=${port}`, `--mailbox-port=${mailboxPort}`],
    environment,
  );
  const printedLines: string[] = [];
  const server = await startDevServer(options, (line) => printedLines.push(line));
  onTestFinished(server.close);
  const anonymousApi = new ApiClient(options.apiUrl);

  async function signIn(email: string) {
    await anonymousApi.call(authEndpoints.requestCode, { body: { email } });
    await expect.poll(() => printedLines.at(-1)).toContain(email);
    const code = printedLines.at(-1)!.slice(-6);
    const { token, user } = await anonymousApi.call(authEndpoints.verifyCode, {
      body: { email, code },
    });
    return { api: new ApiClient(options.apiUrl, token), user, code };
  }
  return { logins: server.logins, mailboxUrl: `http://127.0.0.1:${mailboxPort}`, signIn };
}

async function createDatabase() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database.url;
}

test('every test login signs in with the printed code', async () => {
  const server = await startServer();
  const roles = [];
  for (const { email } of server.logins) roles.push((await server.signIn(email)).user.role);
  expect(roles).toEqual(['referee', 'referee', 'assigner', 'admin']);
});

test('the mailbox shows a code on its page and in its JSON', async () => {
  const server = await startServer(['--empty']);
  const { code } = await server.signIn(LOGINS.admin.email);
  const page = await fetch(server.mailboxUrl);
  const messages = await fetch(`${server.mailboxUrl}/messages?to=${LOGINS.admin.email}`);
  expect(await page.text()).toContain(`<code>${code}</code>`);
  expect(await messages.json()).toMatchObject([{ to: LOGINS.admin.email, code }]);
});

test('--empty starts with one admin and nothing else', async () => {
  const { api } = await (await startServer(['--empty'])).signIn(LOGINS.admin.email);
  expect((await api.call(userEndpoints.listUsers)).items).toMatchObject([{ role: 'admin' }]);
  expect((await api.call(matchEndpoints.listMatches)).items).toEqual([]);
});

test('a second start on PostgreSQL keeps the data of the first', async () => {
  const environment = { DEV_DATABASE_URL: await createDatabase() };
  const firstServer = await startServer([], environment);
  const secondServer = await startServer([], environment);
  expect(firstServer.logins).toHaveLength(4);
  expect(secondServer.logins).toEqual(firstServer.logins);
});

test('a database with other users is refused and left unmodified', async () => {
  const databaseUrl = await createDatabase();
  await runSql(databaseUrl, 'create table users as select 1 as id');
  await expect(startServer([], { DEV_DATABASE_URL: databaseUrl })).rejects.toThrow(
    'did not set up',
  );
  const tables = await runSql(
    databaseUrl,
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  expect(tables).toEqual([{ tablename: 'users' }]);
});

test('DATABASE_URL does not select a database', () => {
  expect(readDevOptions([], { DATABASE_URL: 'postgres://localhost/live' }).databaseUrl).toBeNull();
});

test('an invalid port is refused by its option name', () => {
  expect(() => readDevOptions(['--app-port=web'], {})).toThrow('--app-port is invalid');
});
