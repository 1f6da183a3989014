import { sql, type Expression, type SqlBool } from 'kysely';
import type { HistoryCacheRepository } from '../history-caches';
import type { Database } from './database';

export function matchStaleCaches(serverVersion: string | Expression<string>): Expression<SqlBool> {
  return sql`("serverVersion" <> ${serverVersion} or exists (
    select from assignments
    where "refereeId" = history_caches."refereeId" and "syncVersion" > history_caches."syncVersion"
      and ("kickoffAt" < "kickoffBefore" or id = any("assignmentIds"))))`;
}

export function createHistoryCacheRepository(database: Database): HistoryCacheRepository {
  return {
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
