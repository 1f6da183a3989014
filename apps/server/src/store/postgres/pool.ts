import { userInfo } from 'node:os';
import { SECOND_MS, toTimestamp } from '@centrespot/domain/common/time';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { StoreUnavailableError } from '../store';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;
/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const OUTAGE_CODE_PATTERN = /^(08|53|57)/;

// As libpq does, default to the operating system's user, also where `USER` is not set.
pg.defaults.user ??= userInfo().username;

const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toTimestamp);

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
function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  const runQuery = (text: string, values: unknown[]): Promise<pg.QueryResult> => {
    const name = values.length > 0 ? getStatementName(text) : undefined;
    return client.query({ name, text, values }).catch(throwStoreError);
  };
  return {
    query: runQuery as unknown as PostgresPoolClient['query'],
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
    types: typeParsers,
  };
}

export function createPool(databaseUrl: string, logger: Logger): PostgresPool {
  const pool = new pg.Pool({ ...getClientConfig(databaseUrl), max: POOL_SIZE });
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'database connection lost');
  // An `error` event without a listener ends the process. The pool listens to idle clients only.
  pool.on('connect', (client) => client.on('error', logConnectionError));
  pool.on('error', logConnectionError);
  return {
    connect: () => pool.connect().then(wrapClient, throwStoreError),
    end: () => pool.end(),
  };
}
