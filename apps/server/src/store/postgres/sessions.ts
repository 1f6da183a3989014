import type { Timestamp } from '@centrespot/domain/common/time';
import DataLoader from 'dataloader';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Caller, SessionFilter, SessionRepository } from '../sessions';
import type { Database, Tables } from './database';
import { compareColumn, matchAll, padArray, writeRows } from './sql-helpers';
import { toUserRecord } from './users';

type CallerRow = Tables['users'] & {
  tokenHash: string;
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

async function findCallers(
  database: Database,
  tokenHashes: readonly string[],
): Promise<(Caller | undefined)[]> {
  const { rows } = await sql<CallerRow>`
    select users.*, sessions.id as "sessionId", "tokenHash", "lastUsedAt",
      (select min("respondBy") from assignments
       where "refereeId" = users.id and status = 'pending') as "earliestDeadline"
    from sessions join users on users.id = sessions."userId"
    where "tokenHash" = any(${padArray(tokenHashes)})`.execute(database);
  const callerByTokenHash = new Map(
    rows.map(({ tokenHash, sessionId, lastUsedAt, earliestDeadline, ...user }) => [
      tokenHash,
      { session: { id: sessionId, lastUsedAt }, user: toUserRecord(user), earliestDeadline },
    ]),
  );
  return tokenHashes.map((tokenHash) => callerByTokenHash.get(tokenHash));
}

export function createSessionRepository(database: Database): SessionRepository {
  // The requests of one event loop iteration share a query. It starts after the last of them has
  // arrived and nothing is cached, so a revoked session is never accepted.
  const callerLoader = new DataLoader(
    (tokenHashes: readonly string[]) => findCallers(database, tokenHashes),
    { cache: false, batchScheduleFn: setImmediate },
  );
  return {
    findCaller: (tokenHash) => callerLoader.load(tokenHash),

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
