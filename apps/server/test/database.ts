import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import pg from 'pg';
import { getClientConfig } from '../src/store/postgres/pool';

const LOCAL_SOCKET_DIRECTORY = ['/var/run/postgresql', '/tmp'].find((directory) =>
  existsSync(`${directory}/.s.PGSQL.5432`),
);

const SERVER_URL =
  process.env.TEST_DATABASE_URL ||
  `postgres://localhost/postgres?host=${LOCAL_SOCKET_DIRECTORY ?? 'localhost'}`;

export async function runSql(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new pg.Client(getClientConfig(databaseUrl));
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Throws a one-line error unless PostgreSQL answers with a role that may create databases. */
export async function assertDatabaseServer() {
  const hint = 'set TEST_DATABASE_URL to a PostgreSQL role that may create databases';
  const [role] = await runSql(
    SERVER_URL,
    'select rolcreatedb or rolsuper as "canCreate" from pg_roles where rolname = current_user',
  ).catch((error: Error & { code?: string }) => {
    throw new Error(`Cannot connect to PostgreSQL (${error.message || error.code}): ${hint}`);
  });
  if (!role.canCreate) throw new Error(`The PostgreSQL role lacks CREATEDB: ${hint}`);
}

/** Creates an empty database. The server migrates it when it starts. */
export async function createTestDatabase() {
  const name = `centrespot_test_${randomBytes(6).toString('hex')}`;
  await runSql(SERVER_URL, `create database ${name} template template0 encoding 'UTF8'`);
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    async drop() {
      // `drop … with (force)` fails for a role that may not terminate an autovacuum worker.
      await runSql(SERVER_URL, `alter database ${name} allow_connections false`);
      await runSql(
        SERVER_URL,
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
        [name],
      );
      await runSql(SERVER_URL, `drop database ${name}`);
    },
  };
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** Deletes in one statement, because `truncate` takes far longer on tables this small. */
export async function truncateTables(databaseUrl: string) {
  const tables = await runSql(
    databaseUrl,
    `select tablename from pg_tables where schemaname = 'public' and tablename !~ '^(kysely|audit_entries)'`,
  );
  const deletions = tables.map(
    ({ tablename }) => `${tablename}_rows as (delete from ${tablename})`,
  );
  await runSql(databaseUrl, `truncate audit_entries; with ${deletions.join(', ')} select`);
}
