import { sql, type SqlBool } from 'kysely';
import type { IdempotencyKeyRepository } from '../idempotency-keys';
import { acquireAdvisoryLock } from './advisory-lock';
import type { Database } from './database';
import { writeRows } from './write-rows';

export function createIdempotencyKeyRepository(database: Database): IdempotencyKeyRepository {
  return {
    async lock(keyHash) {
      await acquireAdvisoryLock(database, `idempotency:${keyHash}`);
      return database
        .selectFrom('idempotency_keys')
        .selectAll()
        .where('keyHash', '=', keyHash)
        .executeTakeFirst();
    },

    insert: (record) => writeRows(database, 'idempotency_keys', [record]),

    async deleteMentioning(id) {
      await database
        .deleteFrom('idempotency_keys')
        .where(sql<SqlBool>`strpos(response::text, ${id}) > 0`)
        .execute();
    },

    async deleteCreatedBefore(cutoff) {
      await database.deleteFrom('idempotency_keys').where('createdAt', '<', cutoff).execute();
    },
  };
}
