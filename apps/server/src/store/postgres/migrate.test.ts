import { readdirSync, readFileSync } from 'node:fs';
import { mapValues, omit } from 'es-toolkit/object';
import { describe, expect, onTestFinished, test } from 'vitest';
import manifest from '../../../package.json';
import { ApiClient } from '../../../test/api-client';
import { createTestDatabase, runSql } from '../../../test/database';
import { readAllRows } from '../../../test/database-dump';
import { startTestServer, testLogger } from '../../../test/test-server';
import { createSession } from '../../features/auth/sessions';
import { openPostgresStore } from './postgres-store';

const RELEASE_DIRECTORY = new URL('../../../test/releases/', import.meta.url);
const savedVersions = readdirSync(RELEASE_DIRECTORY)
  .filter((name) => name.endsWith('.sql'))
  .map((name) => name.replace(/\.sql$/, ''));

function readReleaseFile(name: string) {
  return readFileSync(new URL(name, RELEASE_DIRECTORY), 'utf8');
}

async function createDatabase() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database.url;
}

async function runMigrations(databaseUrl: string) {
  await (await openPostgresStore(databaseUrl, testLogger)).close();
}

function readSchema(databaseUrl: string) {
  return runSql(
    databaseUrl,
    `select concat_ws(' ', table_name, column_name, data_type, is_nullable) as definition
     from information_schema.columns where table_schema = 'public'
     union select indexdef from pg_indexes where schemaname = 'public'
     order by definition`,
  );
}

describe.for(savedVersions)('the saved database of release %s', (version) => {
  async function loadSavedDatabase() {
    const databaseUrl = await createDatabase();
    await runSql(databaseUrl, readReleaseFile(`${version}.sql`));
    return databaseUrl;
  }

  test('migrates to the schema of a new database', async () => {
    const [savedUrl, newUrl] = [await loadSavedDatabase(), await createDatabase()];

    await Promise.all([runMigrations(savedUrl), runMigrations(newUrl)]);

    expect(await readSchema(savedUrl)).toEqual(await readSchema(newUrl));
  });

  test('keeps every row', async () => {
    const databaseUrl = await loadSavedDatabase();
    const expectedRows = mapValues(await readAllRows(databaseUrl), (rows) =>
      rows.map((row) => omit(row, ['syncVersion', 'minSyncCursor'])),
    );

    await runMigrations(databaseUrl);

    expect(await readAllRows(databaseUrl)).toMatchObject(expectedRows);
  });

  test('gives the API responses that the release gave', async () => {
    const { now, responses } = JSON.parse(readReleaseFile(`${version}.json`));
    const store = await openPostgresStore(await loadSavedDatabase(), testLogger);
    const server = await startTestServer(store);
    onTestFinished(server.close);
    server.clock.setNow(now);

    for (const { userId, path, body } of responses) {
      const api = new ApiClient(server.url, await createSession({ store, now }, userId));
      expect(await (await api.fetchPath(path)).json(), path).toMatchObject(body);
    }
  });
});

test('the current release has a saved database', () => {
  expect(savedVersions).toContain(manifest.version);
});

test('a server refuses a database that a newer release has migrated', async () => {
  const databaseUrl = await createDatabase();
  await runMigrations(databaseUrl);
  await runSql(databaseUrl, `insert into kysely_migration values ('999-future', '2099-01-01')`);

  await expect(runMigrations(databaseUrl)).rejects.toThrow(
    'its schema is newer than this server (unknown migrations: 999-future)',
  );
});

test('several processes can migrate an empty database at once', async () => {
  const databaseUrl = await createDatabase();

  await Promise.all([1, 2, 3].map(() => runMigrations(databaseUrl)));

  expect(await runSql(databaseUrl, 'select * from restore_marker')).toHaveLength(1);
});
