import { sql } from 'kysely';
import type { Logger } from 'pino';
import type { Repositories, Store, StoreEvent } from '../store';
import { createAlertRepository } from './alerts';
import { createAssignmentRepository } from './assignments';
import { createAttentionRepository } from './attention';
import { createAuditRepository } from './audit';
import { createCatalogRepositories } from './catalog';
import { createCodeRepository } from './codes';
import { createCrewRepository } from './crews';
import type { QueryScope } from './database';
import { buildNotifySql, listenForEvents } from './events';
import { createHistoryCacheRepository } from './history-caches';
import { createIdempotencyKeyRepository } from './idempotency-keys';
import { createImportRepositories } from './imports';
import { createMatchRepository } from './matches';
import { migrateDatabase } from './migrate';
import { createNotificationRepository } from './notifications';
import { createDatabase, createPool } from './pool';
import { createReminderRepository } from './reminders';
import { createRoundRepositories } from './rounds';
import { createSessionRepository } from './sessions';
import { createSyncRepository } from './sync';
import { runTransaction } from './transaction';
import { createUserRepository } from './users';

function createRepositories(scope: QueryScope): Repositories {
  const { database, publish } = scope;
  return {
    users: createUserRepository(database),
    sessions: createSessionRepository(database),
    codes: createCodeRepository(database),
    catalog: createCatalogRepositories(database),
    matches: createMatchRepository(database),
    assignments: createAssignmentRepository(database),
    crews: createCrewRepository(scope),
    sync: createSyncRepository(database),
    historyCaches: createHistoryCacheRepository(database),
    reminders: createReminderRepository(database),
    alerts: createAlertRepository(database),
    notifications: createNotificationRepository(database),
    attention: createAttentionRepository(database),
    audit: createAuditRepository(database),
    idempotencyKeys: createIdempotencyKeyRepository(database),
    ...createImportRepositories(database),
    ...createRoundRepositories(database),
    publish,
  };
}

/** Connects to `databaseUrl` and migrates the database to this release's schema. */
export async function openPostgresStore(databaseUrl: string, logger: Logger): Promise<Store> {
  const pool = createPool(databaseUrl, logger);
  const database = createDatabase(pool);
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
    ...createRepositories({
      database,
      async publish(events) {
        await sql.raw(buildNotifySql(events)).execute(database);
      },
      sendWrite: (query) => database.executeQuery(query),
    }),
    runTransaction: (work) => runTransaction(pool, (scope) => work(createRepositories(scope))),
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
