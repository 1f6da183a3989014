import { noop } from 'es-toolkit/function';
import pg from 'pg';
import type { Repositories, StoreEvent } from '../store';
import type { Database } from './database';
import { buildNotifySql } from './events';
import { createDatabase, type Connection, type ConnectionPool } from './pool';

const MAX_ATTEMPTS = 5;
/**
 * `deadlock_detected`, `unique_violation` and `foreign_key_violation`. Use cases check constraints
 * first, so a violation is a lost race, which the next attempt reports as a `DomainError`.
 */
const RETRYABLE_CODES = ['40P01', '23505', '23503'];

type Work<Result> = (database: Database, publish: Repositories['publish']) => Promise<Result>;

/** Unlike a Kysely transaction, this one sends concurrent queries in a single round trip. */
async function runAttempt<Result>(connection: Connection, work: Work<Result>): Promise<Result> {
  const events: StoreEvent[] = [];
  let firstError: Error | undefined;
  let hasEnded = false;

  async function runQuery(text: string, values?: unknown[]): Promise<pg.QueryResult> {
    // A late query would run in the transaction of the connection's next user.
    if (hasEnded) throw new Error('A query was issued after the end of its transaction');
    if (firstError) throw firstError;
    return connection.query(text, values).catch((error: Error) => {
      // The queries sent behind a failed one fail too, with an error that does not name the cause.
      firstError ??= error;
      throw firstError;
    });
  }

  const sharedConnection = Promise.resolve({ query: runQuery, release: noop });
  const database = createDatabase({
    connect: () => sharedConnection,
    end: () => Promise.resolve(),
  });
  let isConnectionBroken = false;
  try {
    // Not awaited, so that it is sent with the first query. A failure is kept in `firstError`.
    runQuery('begin').catch(noop);
    const result = await work(database, (newEvents) => {
      events.push(...newEvents);
      return Promise.resolve();
    });
    // Inside the transaction, NOTIFY would hold a server-wide lock until the commit is on disk.
    // In the same message, it runs if the commit succeeds, even if this process has died by then.
    const commit = runQuery(`commit; ${buildNotifySql(events)}`);
    hasEnded = true;
    await commit;
    // After a failed query, COMMIT rolls back without an error.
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
