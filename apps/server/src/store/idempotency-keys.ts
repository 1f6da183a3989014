import type { Timestamp } from '@centrespot/domain/common/time';

export interface IdempotencyRecord {
  /** A hash of the user's id and the `Idempotency-Key` header. */
  keyHash: string;
  requestHash: string;
  response: unknown;
  createdAt: Timestamp;
}

export interface IdempotencyKeyRepository {
  /** Locks the key, whether or not it has a record, and returns the record. */
  lock(keyHash: string): Promise<IdempotencyRecord | undefined>;
  insert(record: IdempotencyRecord): Promise<void>;
  /** Deletes the records whose response contains `id`. */
  deleteMentioning(id: string): Promise<void>;
  deleteCreatedBefore(cutoff: Timestamp): Promise<void>;
}
