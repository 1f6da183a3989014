import type { CodeRepository } from '../codes';
import { acquireAdvisoryLock } from './advisory-lock';
import type { Database } from './database';
import { writeRows } from './write-rows';

export function createCodeRepository(database: Database): CodeRepository {
  return {
    async lock(email) {
      await acquireAdvisoryLock(database, `code:${email}`);
      return database
        .selectFrom('one_time_codes')
        .selectAll()
        .where('email', '=', email)
        .forUpdate()
        .executeTakeFirst();
    },

    lockDueMail: (now, limit) =>
      database
        .selectFrom('one_time_codes')
        .selectAll()
        .where('mailDueAt', '<=', now)
        .orderBy('mailDueAt')
        .limit(limit)
        .forUpdate()
        .skipLocked()
        .execute(),

    save: (records) => writeRows(database, 'one_time_codes', records, ['email']),

    async delete(email) {
      await database.deleteFrom('one_time_codes').where('email', '=', email).execute();
    },

    async deleteByUser(userId) {
      await database.deleteFrom('one_time_codes').where('userId', '=', userId).execute();
    },

    async deleteExpiredBefore(cutoff) {
      await database.deleteFrom('one_time_codes').where('expiresAt', '<', cutoff).execute();
    },
  };
}
