import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Repositories, Store, StoreEvent } from '../store';
import { createAlertRepository } from './alerts';
import { createAssignmentRepository } from './assignments';
import { createAttentionRepository } from './attention';
import { createAuditRepository } from './audit';
import { createCatalogRepositories } from './catalog';
import { createCodeRepository } from './codes';
import type { Database, Tables } from './database';
import { listenForEvents, publishEvents } from './events';
import { createIdempotencyKeyRepository } from './idempotency-keys';
import { createImportRepositories } from './imports';
import { createMatchRepository } from './matches';
import { migrateDatabase } from './migrate';
import { createNotificationRepository } from './notifications';
import { createPool } from './pool';
import { createReminderRepository } from './reminders';
import { createRoundRepositories } from './rounds';
import { createSessionRepository } from './sessions';
import { createUserRepository } from './users';

const MAX_TRANSACTION_ATTEMPTS = 5;
/**
 * `deadlock_detected`, `unique_violation` and `foreign_key_violation`. Use cases check constraints
 * first, so a violation is a lost race, which the next attempt reports as a `DomainError`.
 */
const RETRYABLE_CODES = ['40P01', '23505', '23503'];

function createRepositories(database: Database): Repositories {
  return {
    users: createUserRepository(database),
    sessions: createSessionRepository(database),
    codes: createCodeRepository(database),
    catalog: createCatalogRepositories(database),
    matches: createMatchRepository(database),
    assignments: createAssignmentRepository(database),
    reminders: createReminderRepository(database),
    alerts: createAlertRepository(database),
    notifications: createNotificationRepository(database),
    attention: createAttentionRepository(database),
    audit: createAuditRepository(database),
    idempotencyKeys: createIdempotencyKeyRepository(database),
    ...createImportRepositories(database),
    ...createRoundRepositories(database),
    publish: (events) => publishEvents(database, events),
  };
}

async function runWithRetries<Result>(
  database: Database,
  work: (transaction: Repositories) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await database
        .transaction()
        .execute((transaction) => work(createRepositories(transaction)));
    } catch (error) {
      const isRetryable =
        error instanceof pg.DatabaseError && RETRYABLE_CODES.includes(error.code ?? '');
      if (!isRetryable || attemptCount === MAX_TRANSACTION_ATTEMPTS) throw error;
    }
  }
}

/** Connects to `databaseUrl` and migrates the database to this release's schema. */
export async function openPostgresStore(databaseUrl: string, logger: Logger): Promise<Store> {
  const dialect = new PostgresDialect({ pool: createPool(databaseUrl, logger) });
  const database = new Kysely<Tables>({ dialect });
  try {
    await migrateDatabase(database);
  } catch (error) {
    await database.destroy();
    throw new Error(`Cannot use the database at DATABASE_URL: ${(error as Error).message}`, {
      cause: error,
    });
  }

  const listeners = new Set<(event: StoreEvent) => void>();
  const stopListening = await listenForEvents(databaseUrl, logger, (event) => {
    for (const listener of listeners) listener(event);
  });

  return {
    ...createRepositories(database),
    runTransaction: (work) => runWithRetries(database, work),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async checkHealth() {
      await sql`select 1`.execute(database);
    },
    async close() {
      await Promise.all([stopListening(), database.destroy()]);
    },
  };
}
