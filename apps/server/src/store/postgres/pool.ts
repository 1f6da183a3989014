import { userInfo } from 'node:os';
import { SECOND_MS } from '@centrespot/domain/common/time';
import { Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { StoreUnavailableError } from '../store';
import type { Database } from './database';
import { parseTimestamp } from './timestamps';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const OUTAGE_CODE_PATTERN = /^(08|53|57)/;
const SESSION_SETTINGS_SQL = [
  // `parseTimestamp` and `selectTimestamp` need these two.
  `set timezone = 'UTC'`,
  `set datestyle = 'ISO'`,
  // JIT compilation takes longer than any query here.
  'set jit = off',
  // The default of 4 describes a spinning disk. With it, each lookup in a small table scans it.
  'set random_page_cost = 1.1',
].join(';');

// As libpq does, default to the operating system's user, also where `USER` is not set.
pg.defaults.user ??= userInfo().username;

/** Queries need not wait for one another: the connection runs them in the order of the calls. */
export interface Connection {
  query(text: string, values?: unknown[]): Promise<pg.QueryResult>;
  release(isDiscarded?: boolean): void;
}

export interface ConnectionPool {
  connect(): Promise<Connection>;
  end(): Promise<void>;
}

/** Repositories pass lists as one array parameter, so the set of SQL texts is bounded. */
const statementNames = new Map<string, string>();

function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

function throwStoreError(error: Error & { code?: string }): never {
  const isOutage =
    !(error instanceof pg.DatabaseError) || OUTAGE_CODE_PATTERN.test(error.code ?? '');
  if (!isOutage) throw error;
  // The `AggregateError` for a host name with several addresses has a code but no message.
  throw new StoreUnavailableError(error.message || error.code, { cause: error });
}

/** Runs each parameterised query as a prepared statement, which a connection parses once. */
function toConnection(client: pg.PoolClient): Connection {
  const socket = client.connection.stream;
  return {
    query(text, values = []) {
      // The queries of one tick share a system call and a wake-up of the database process.
      socket.cork();
      process.nextTick(() => socket.uncork());
      const statement = values.length > 0 ? { name: getStatementName(text), text } : text;
      return client.query(statement, values).catch(throwStoreError);
    },
    release: (isDiscarded) => client.release(isDiscarded),
  };
}

export function getClientConfig(databaseUrl: string): pg.ClientConfig {
  return {
    connectionString: databaseUrl,
    application_name: 'centrespot',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30 * SECOND_MS,
  };
}

export function createPool(databaseUrl: string, logger: Logger): ConnectionPool {
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'database connection lost');
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseTimestamp);
  const config = {
    ...getClientConfig(databaseUrl),
    types,
    max: POOL_SIZE,
    pipeline: true,
    async onConnect(client: pg.ClientBase): Promise<void> {
      // An `error` event without a listener ends the process. The pool listens to idle clients only.
      client.on('error', logConnectionError);
      await client.query(SESSION_SETTINGS_SQL);
    },
  };
  const pool = new pg.Pool(config);
  pool.on('error', logConnectionError);
  return {
    connect: () => pool.connect().then(toConnection, throwStoreError),
    end: () => pool.end(),
  };
}

export function createDatabase(pool: ConnectionPool): Database {
  // `PostgresPool` also declares cursors, which no repository uses.
  return new Kysely({ dialect: new PostgresDialect({ pool: pool as unknown as PostgresPool }) });
}
