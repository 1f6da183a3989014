import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import manifest from '../../package.json';
import { openPostgresStore } from '../../src/store/postgres/postgres-store';
import { createTestDatabase } from '../database';
import { readAllRows, runPostgresTool } from '../database-dump';
import type { TestUser } from '../department';
import { startTestServer, testLogger, type TestServer } from '../test-server';
import { seedSampleDepartment } from './sample-department';

async function readResponse({ id, api }: TestUser, path: string) {
  const response = await api.fetchPath(path);
  if (!response.ok) throw new Error(`GET ${path} returned status ${response.status}`);
  // Loading a dump invalidates sync cursors on purpose.
  const { cursor, ...body } = (await response.json()) as { cursor?: string };
  return { userId: id, path, body };
}

async function recordResponses(server: TestServer) {
  const { admin, referee } = await seedSampleDepartment(server);
  const matches = await server.store.matches.list({});
  const staffPaths = [
    ...['/users', '/stadiums', '/teams', '/competitions', '/alerts'],
    ...['timeline', 'availability'].map((name) => `/users/${referee.id}/${name}`),
    ...matches.map(({ id }) => `/matches/${id}`),
  ];
  return Promise.all([
    readResponse(referee, '/sync'),
    ...staffPaths.map((path) => readResponse(admin, path)),
  ]);
}

/** Returns plain SQL, without the comments and psql meta-commands that `pg_dump` adds. */
async function dumpDatabase(databaseUrl: string) {
  const emptyTables = Object.entries(await readAllRows(databaseUrl)).filter(
    ([, rows]) => rows.length === 0,
  );
  if (emptyTables.length > 0) {
    throw new Error(
      `seedSampleDepartment wrote no row to ${emptyTables.map(([name]) => name).join(', ')}`,
    );
  }
  const options = ['--inserts', '--no-owner', '--no-privileges'];
  const dump = await runPostgresTool('pg_dump', databaseUrl, options);
  return dump.replace(/^(--.*|\\.*|)\n/gm, '');
}

const database = await createTestDatabase();
const server = await startTestServer(await openPostgresStore(database.url, testLogger));
try {
  const responses = await recordResponses(server);
  const basePath = join(import.meta.dirname, manifest.version);
  await writeFile(`${basePath}.sql`, await dumpDatabase(database.url));
  await writeFile(`${basePath}.json`, JSON.stringify({ now: server.clock.getNow(), responses }));
} finally {
  await server.close();
  await database.drop();
}
