import type { SessionRecord } from '@centrespot/domain/auth/types';
import type { SessionFilter, SessionRepository } from '@centrespot/server/store/sessions';
import { isEqualTo, isLessThan } from './conditions';
import type { MemoryDatabase } from './memory-database';
import { getId, getReferencedRow, type SharedTables } from './tables';

function matchesFilter(session: SessionRecord, filter: SessionFilter): boolean {
  return (
    isEqualTo(session.id, filter.id) &&
    isEqualTo(session.userId, filter.userId) &&
    isLessThan(session.lastUsedAt, filter.lastUsedBefore)
  );
}

export function createSessionRepository(
  database: MemoryDatabase,
  tables: SharedTables,
): SessionRepository {
  const sessions = database.createTable<SessionRecord>(getId);
  return {
    async findCaller(tokenHash) {
      const [session] = sessions.select((row) => row.tokenHash === tokenHash);
      if (!session) return undefined;
      const [earliestOffer] = tables.assignments.select(
        ({ refereeId, status }) => refereeId === session.userId && status === 'pending',
        { getSortKey: ({ respondBy }) => respondBy },
      );
      return {
        session: { id: session.id, lastUsedAt: session.lastUsedAt, tokenHash },
        user: getReferencedRow(tables.users, session.userId),
        earliestDeadline: earliestOffer?.respondBy ?? null,
      };
    },

    list: async (filter) =>
      sessions.select((row) => matchesFilter(row, filter), {
        getSortKey: ({ lastUsedAt }) => lastUsedAt,
        order: 'desc',
      }),

    insert: async (session) => sessions.save([session]),

    async setLastUsedAt(id, lastUsedAt) {
      const session = sessions.get(id);
      if (session) sessions.save([{ ...session, lastUsedAt }]);
    },

    delete: async (filter) => sessions.delete((row) => matchesFilter(row, filter)).map(getId),
  };
}
