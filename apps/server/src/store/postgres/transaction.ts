import { noop } from 'es-toolkit/function';
import pg from 'pg';
import type { StoreEvent } from '../store';
import type { QueryScope } from './database';
import { buildNotifySql } from './events';
import { createDatabase, type Connection, type ConnectionPool } from './pool';

const MAX_ATTEMPTS = 5;
/**
 * `deadlock_detected`, `unique_violation` and `foreign_key_violation`. Use cases check constraints
 * first, so a violation is a lost race, which the next attempt reports as a `DomainError`.
 */
const RETRYABLE_CODES = ['40P01', '23505', '23503'];

/**
 * After a failed query, COMMIT alone would roll back without an error. Any other statement fails,
 * which skips the rest of its message.
 */
const COMMIT_SQL = 'set constraints all immediate; commit';

type Work<Result> = (scope: QueryScope) => Promise<Result>;

/** Unlike a Kysely transaction, this one sends concurrent queries in a single round trip. */
async function runAttempt<Result>(connection: Connection, work: Work<Result>): Promise<Result> {
  const events: StoreEvent[] = [];
  let firstError: Error | undefined;
  let hasEnded = false;

  function assertUsable(): void {
    // A late query would run in the transaction of the connection's next user.
    if (hasEnded) throw new Error('A query was issued after the end of its transaction');
    if (firstError) throw firstError;
  }

  async function runQuery(text: string, values?: unknown[]): Promise<pg.QueryResult> {
    assertUsable();
    return connection.query(text, values).catch((error: Error) => {
      // The queries sent behind a failed one fail too, with an error that does not name the cause.
      firstError ??= error;
      throw firstError;
    });
  }

  /** Not awaited, so the query shares a round trip with the next. A failure is in `firstError`. */
  function sendQuery(text: string, values?: unknown[]): void {
    assertUsable();
    runQuery(text, values).catch(noop);
  }

  const sharedConnection = Promise.resolve({ query: runQuery, release: noop });
  const scope: QueryScope = {
    database: createDatabase({ connect: () => sharedConnection, end: () => Promise.resolve() }),
    publish(newEvents) {
      events.push(...newEvents);
      return Promise.resolve();
    },
    sendWrite({ sql, parameters }) {
      sendQuery(sql, [...parameters]);
      return Promise.resolve();
    },
  };
  let isConnectionBroken = false;
  try {
    sendQuery('begin');
    const result = await work(scope);
    // Inside the transaction, NOTIFY would hold a server-wide lock until the commit is on disk.
    // In the same message, it runs if the commit succeeds, even if this process has died by then.
    const commit = runQuery(`${COMMIT_SQL}; ${buildNotifySql(events)}`);
    hasEnded = true;
    await commit;
    // PostgreSQL does not see a query that fails in the driver.
    if (firstError) throw firstError;
    return result;
  } catch (error) {
    hasEnded = true;
    await connection.query('rollback').catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    connection.release(isConnectionBroken);
  }
}

export async function runTransaction<Result>(
  pool: ConnectionPool,
  work: Work<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runAttempt(await pool.connect(), work);
    } catch (error) {
      const isRetryable =
        error instanceof pg.DatabaseError && RETRYABLE_CODES.includes(error.code ?? '');
      if (!isRetryable || attemptCount === MAX_ATTEMPTS) throw error;
    }
  }
}
