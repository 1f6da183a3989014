import type { SessionRecord } from '@centrespot/domain/auth/types';
import type { Timestamp } from '@centrespot/domain/common/time';
import type { UserRecord } from '@centrespot/domain/users/types';

/** All that authentication and an unchanged sync need, so that together they cost one query. */
export interface Caller {
  session: Pick<SessionRecord, 'id' | 'lastUsedAt' | 'tokenHash'>;
  user: UserRecord;
  /** The earliest `respondBy` among the user's assignments that are stored as pending. */
  earliestDeadline: Timestamp | null;
}

export interface SessionFilter {
  id?: string;
  userId?: string;
  lastUsedBefore?: Timestamp;
}

export interface SessionRepository {
  findCaller(tokenHash: string): Promise<Caller | undefined>;
  /** Most recently used first. */
  list(filter: SessionFilter): Promise<SessionRecord[]>;
  insert(session: SessionRecord): Promise<void>;
  setLastUsedAt(id: string, lastUsedAt: Timestamp): Promise<void>;
  /** Returns the ids of the deleted sessions. */
  delete(filter: SessionFilter): Promise<string[]>;
}
