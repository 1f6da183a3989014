import type { Repositories, Store, StoreEvent } from '@centrespot/server/store/store';
import { Mutex } from 'es-toolkit/promise';
import { createAlertRepository } from './alerts';
import { createAssignmentRepository } from './assignments';
import { createAttentionRepository } from './attention';
import { createAuditRepository } from './audit';
import { createCatalogRepositories } from './catalog';
import { createCodeRepository } from './codes';
import { createCrewRepository } from './crews';
import { createHistoryCacheRepository } from './history-caches';
import { createIdempotencyKeyRepository } from './idempotency-keys';
import { createImportRepositories } from './imports';
import { createMatchRepository } from './matches';
import { MemoryDatabase } from './memory-database';
import { createNotificationRepository } from './notifications';
import { createReminderRepository } from './reminders';
import { createRoundRepositories } from './rounds';
import { createSessionRepository } from './sessions';
import { createSyncRepository } from './sync';
import { createSharedTables } from './tables';
import { createUserRepository } from './users';

function createRepositories(database: MemoryDatabase): Omit<Repositories, 'publish'> {
  const tables = createSharedTables(database);
  const assignments = createAssignmentRepository(tables);
  const historyCaches = createHistoryCacheRepository(database, tables);
  const reminders = createReminderRepository(database);
  const alerts = createAlertRepository(database);
  const repositories = {
    users: createUserRepository(tables),
    sessions: createSessionRepository(database, tables),
    codes: createCodeRepository(database),
    catalog: createCatalogRepositories(tables),
    matches: createMatchRepository(tables),
    assignments,
    sync: createSyncRepository({ assignments, alerts, reminders }, historyCaches),
    historyCaches,
    reminders,
    alerts,
    notifications: createNotificationRepository(database),
    attention: createAttentionRepository(tables),
    audit: createAuditRepository(database),
    idempotencyKeys: createIdempotencyKeyRepository(database),
    ...createImportRepositories(database),
    ...createRoundRepositories(database, tables),
  };
  return { ...repositories, crews: createCrewRepository(repositories) };
}

/** Transactions run one at a time, which makes every lock a plain read. */
export function createMemoryStore(): Store {
  const database = new MemoryDatabase();
  const repositories = createRepositories(database);
  const listeners = new Set<(event: StoreEvent) => void>();
  const transactionMutex = new Mutex();

  async function publish(events: readonly StoreEvent[]): Promise<void> {
    const nonEmptyEvents = events.filter((event) => !('ids' in event) || event.ids.length > 0);
    for (const event of nonEmptyEvents) {
      for (const listener of listeners) listener(event);
    }
  }

  return {
    ...repositories,
    publish,
    async runTransaction(work) {
      await transactionMutex.acquire();
      const restoreSnapshot = database.takeSnapshot();
      const queuedEvents: StoreEvent[] = [];
      try {
        const result = await work({
          ...repositories,
          async publish(events) {
            queuedEvents.push(...events);
          },
        });
        await publish(queuedEvents);
        return result;
      } catch (error) {
        restoreSnapshot();
        throw error;
      } finally {
        transactionMutex.release();
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    checkHealth: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}
