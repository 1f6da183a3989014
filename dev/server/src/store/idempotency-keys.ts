import type {
  IdempotencyKeyRepository,
  IdempotencyRecord,
} from '@centrespot/server/store/idempotency-keys';
import type { MemoryDatabase } from './memory-database';

export function createIdempotencyKeyRepository(database: MemoryDatabase): IdempotencyKeyRepository {
  const records = database.createTable<IdempotencyRecord>(({ keyHash }) => keyHash);
  return {
    lock: async (keyHash) => records.get(keyHash),

    insert: async (record) => records.save([record]),

    async deleteMentioning(id) {
      records.delete(({ response }) => JSON.stringify(response).includes(id));
    },

    async deleteCreatedBefore(cutoff) {
      records.delete(({ createdAt }) => createdAt < cutoff);
    },
  };
}
