import type { OneTimeCodeRecord } from '@centrespot/domain/auth/types';
import type { Timestamp } from '@centrespot/domain/common/time';

export interface CodeRepository {
  /** Locks the address, whether or not it has a record, and returns the record. */
  lock(email: string): Promise<OneTimeCodeRecord | undefined>;
  /** Locks and returns unlocked records with `mailDueAt <= now`, earliest first. */
  lockDueMail(now: Timestamp, limit: number): Promise<OneTimeCodeRecord[]>;
  save(records: readonly OneTimeCodeRecord[]): Promise<void>;
  delete(email: string): Promise<void>;
  deleteByUser(userId: string): Promise<void>;
  deleteExpiredBefore(cutoff: Timestamp): Promise<void>;
}
