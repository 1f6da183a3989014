import type { OneTimeCodeRecord } from '@centrespot/domain/auth/types';
import type { CodeRepository } from '@centrespot/server/store/codes';
import type { MemoryDatabase } from './memory-database';

export function createCodeRepository(database: MemoryDatabase): CodeRepository {
  const codes = database.createTable<OneTimeCodeRecord>(({ email }) => email);
  return {
    lock: async (email) => codes.get(email),

    lockDueMail: async (now, limit) =>
      codes.select(({ mailDueAt }) => mailDueAt !== null && mailDueAt <= now, {
        getSortKey: ({ mailDueAt }) => mailDueAt ?? now,
        limit,
      }),

    save: async (records) => codes.save(records),

    async delete(email) {
      codes.delete((record) => record.email === email);
    },

    async deleteByUser(userId) {
      codes.delete((record) => record.userId === userId);
    },

    async deleteExpiredBefore(cutoff) {
      codes.delete(({ expiresAt }) => expiresAt < cutoff);
    },
  };
}
