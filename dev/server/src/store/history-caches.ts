import type {
  HistoryCacheRecord,
  HistoryCacheRepository,
} from '@centrespot/server/store/history-caches';
import type { MemoryDatabase } from './memory-database';
import { getId, type SharedTables } from './tables';

export interface MemoryHistoryCacheRepository extends HistoryCacheRepository {
  findFresh(refereeId: string, serverVersion: string): HistoryCacheRecord | undefined;
}

export function createHistoryCacheRepository(
  database: MemoryDatabase,
  { assignments, users }: SharedTables,
): MemoryHistoryCacheRepository {
  const caches = database.createTable<HistoryCacheRecord>(({ refereeId }) => refereeId);

  function isStale(cache: HistoryCacheRecord, serverVersion: string): boolean {
    const changedAssignments = assignments.select(
      ({ id, refereeId, syncVersion, kickoffAt }) =>
        refereeId === cache.refereeId &&
        syncVersion > cache.syncVersion &&
        (kickoffAt < cache.kickoffBefore || cache.assignmentIds.includes(id)),
    );
    return cache.serverVersion !== serverVersion || changedAssignments.length > 0;
  }

  return {
    findFresh(refereeId, serverVersion) {
      const cache = caches.get(refereeId);
      return cache && !isStale(cache, serverVersion) ? cache : undefined;
    },

    listUncachedRefereeIds: async (limit) =>
      users
        .select(({ id, role, active }) => role === 'referee' && active && !caches.get(id), {
          limit,
        })
        .map(getId),

    save: async (record) => caches.save([record]),

    async deleteStale(serverVersion) {
      caches.delete((cache) => isStale(cache, serverVersion));
    },

    async deleteCreatedBefore(cutoff) {
      caches.delete(({ createdAt }) => createdAt < cutoff);
    },
  };
}
