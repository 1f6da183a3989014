import { sql, type Expression, type SqlBool } from 'kysely';
import type { HistoryCache, HistoryCacheRepository } from '../history-caches';
import type { Database } from './database';

function matchStaleCaches(serverVersion: string): Expression<SqlBool> {
  return sql`("serverVersion" <> ${serverVersion} or exists (
    select from assignments
    where "refereeId" = history_caches."refereeId" and "syncVersion" > history_caches."syncVersion"
      and ("kickoffAt" < "kickoffBefore" or id = any("assignmentIds"))))`;
}

export function createHistoryCacheRepository(database: Database): HistoryCacheRepository {
  return {
    async findFresh(refereeId, serverVersion) {
      const { rows } = await sql<HistoryCache>`
        select "kickoffBefore", "compressedItems" from history_caches
        where "refereeId" = ${refereeId} and not ${matchStaleCaches(serverVersion)}`.execute(
        database,
      );
      return rows[0];
    },

    async listUncachedRefereeIds(limit) {
      const { rows } = await sql<{ id: string }>`
        select id from users
        where role = 'referee' and active
          and not exists (select from history_caches where "refereeId" = users.id)
        limit ${limit}`.execute(database);
      return rows.map(({ id }) => id);
    },

    async save(record) {
      await database
        .insertInto('history_caches')
        .values(record)
        .onConflict((conflict) => conflict.column('refereeId').doUpdateSet(record))
        .execute();
    },

    async deleteStale(serverVersion) {
      await database.deleteFrom('history_caches').where(matchStaleCaches(serverVersion)).execute();
    },

    async deleteCreatedBefore(cutoff) {
      await database.deleteFrom('history_caches').where('createdAt', '<', cutoff).execute();
    },
  };
}
