import type { Timestamp } from '@centrespot/domain/common/time';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { SessionFilter, SessionRepository } from '../sessions';
import type { Database, Tables } from './database';
import { compareColumn, matchAll, writeRows } from './sql-helpers';
import { toUserRecord } from './users';

type CallerRow = Tables['users'] & {
  sessionId: string;
  lastUsedAt: Timestamp;
  earliestDeadline: Timestamp | null;
};

function buildCondition(filter: SessionFilter): Expression<SqlBool> {
  return matchAll([
    compareColumn('id', '=', filter.id),
    compareColumn('userId', '=', filter.userId),
    compareColumn('lastUsedAt', '<', filter.lastUsedBefore),
  ]);
}

export function createSessionRepository(database: Database): SessionRepository {
  return {
    async findCaller(tokenHash) {
      const { rows } = await sql<CallerRow>`
        select users.*, sessions.id as "sessionId", sessions."lastUsedAt",
          (select min("respondBy") from assignments
           where "refereeId" = users.id and status = 'pending') as "earliestDeadline"
        from sessions join users on users.id = sessions."userId"
        where sessions."tokenHash" = ${tokenHash}`.execute(database);
      if (!rows[0]) return undefined;
      const { sessionId, lastUsedAt, earliestDeadline, ...user } = rows[0];
      return { session: { id: sessionId, lastUsedAt }, user: toUserRecord(user), earliestDeadline };
    },

    list: (filter) =>
      database
        .selectFrom('sessions')
        .selectAll()
        .where(buildCondition(filter))
        .orderBy('lastUsedAt', 'desc')
        .execute(),

    insert: (session) => writeRows(database, 'sessions', [session]),

    async setLastUsedAt(id, lastUsedAt) {
      await database.updateTable('sessions').set({ lastUsedAt }).where('id', '=', id).execute();
    },

    async delete(filter) {
      const rows = await database
        .deleteFrom('sessions')
        .where(buildCondition(filter))
        .returning('id')
        .execute();
      return rows.map(({ id }) => id);
    },
  };
}
