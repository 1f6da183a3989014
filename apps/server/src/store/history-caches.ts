import type { Timestamp } from '@centrespot/domain/common/time';

/** The past part of a referee's `history` list, serialised. It can be rebuilt at any time. */
export interface HistoryCacheRecord {
  refereeId: string;
  /** Exclusive. The cache holds every assignment of the referee with an earlier kick-off. */
  kickoffBefore: Timestamp;
  /** The JSON of those assignments, latest kick-off first, separated by commas. */
  compressedItems: Uint8Array;
  /** The release that wrote `compressedItems`. Another one may serialise an assignment differently. */
  serverVersion: string;
  /** The referee's `syncVersion`, read before the assignments. */
  syncVersion: number;
  assignmentIds: string[];
  createdAt: Timestamp;
}

/**
 * A cache is stale if it has another `serverVersion`, or if an assignment that it holds, or whose
 * kick-off it covers, has a greater `syncVersion` than the cache.
 */
export interface HistoryCacheRepository {
  /** Lists the active referees who have no cache, in no particular order. */
  listUncachedRefereeIds(limit: number): Promise<string[]>;
  save(record: HistoryCacheRecord): Promise<void>;
  deleteStale(serverVersion: string): Promise<void>;
  deleteCreatedBefore(cutoff: Timestamp): Promise<void>;
}
