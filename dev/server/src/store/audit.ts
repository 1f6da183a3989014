import type { AuditEntry } from '@centrespot/domain/audit/types';
import type { AuditRepository } from '@centrespot/server/store/audit';
import { isEqualTo } from './conditions';
import type { MemoryDatabase } from './memory-database';

export function createAuditRepository(database: MemoryDatabase): AuditRepository {
  const rows = database.createTable<{ sequence: number; entry: AuditEntry }>(
    ({ entry }) => entry.id,
  );
  let lastSequence = 0;
  return {
    list: async (filter) =>
      rows
        .select(
          ({ entry }) =>
            isEqualTo(entry.matchId, filter.matchId) && isEqualTo(entry.userId, filter.userId),
          {
            ...filter,
            getSortKey: ({ sequence }) => sequence,
            order: 'desc',
          },
        )
        .map(({ entry }) => entry),

    append: async (entries) =>
      rows.save(entries.map((entry) => ({ sequence: ++lastSequence, entry }))),
  };
}
