import { requireFirst } from '@centrespot/domain/common/errors';
import DataLoader from 'dataloader';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Caller, SessionFilter, SessionRepository } from '../sessions';
import type { Database } from './database';
import { nestRow, nestRows } from './json-rows';
import { compareColumn, matchAll, precompileQuery } from './sql-helpers';
import { selectTimestamp } from './timestamps';
import { USER_COLUMNS } from './users';
import { writeRows } from './write-rows';

/** The subquery around `$1` hides its length from the planner, so one plan serves every batch. */
const readCallers = precompileQuery<{ callers: Caller[] }, [tokenHashes: readonly string[]]>(
  sql`select ${nestRows(
    sql.raw(`
      select ${nestRow(`select id, ${selectTimestamp('lastUsedAt')}, "tokenHash"`)} as session,
        ${nestRow(`select ${USER_COLUMNS} from users where id = "userId"`)} as user,
        (select ${selectTimestamp('respondBy')} from assignments
         where "refereeId" = "userId" and status = 'pending'
         order by assignments."respondBy" limit 1) as "earliestDeadline"
      from sessions where "tokenHash" = any((select $1::text[])::text[])`),
  )} as callers`,
);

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
  const { callers } = requireFirst(await readCallers(database, tokenHashes));
  const callerByTokenHash = new Map(callers.map((caller) => [caller.session.tokenHash, caller]));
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
