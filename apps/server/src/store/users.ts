import type { Category, UserRecord, UserRole } from '@centrespot/domain/users/types';
import type { LockOptions, PageFilter } from './filters';

export interface UserFilter extends PageFilter {
  ids?: readonly string[];
  emails?: readonly string[];
  /** Compared after `foldCase`. */
  licenceNos?: readonly string[];
  roles?: readonly UserRole[];
  active?: boolean;
  isInvited?: boolean;
  category?: Category;
  calendarFeedTokenHash?: string;
  /** Each must be a substring of `getUserSearchText`. */
  searchTerms?: readonly string[];
}

export interface UserRepository {
  /** Ordered by `getUserSearchText`, which starts with the name. */
  list(filter: UserFilter): Promise<UserRecord[]>;
  /** As `list`, for a reader of thousands of users that needs no other field. */
  listNames(filter: UserFilter): Promise<Pick<UserRecord, 'id' | 'fullName'>[]>;
  /** Locks the users in id order until the transaction ends, and returns them. */
  lock(ids: readonly string[], options?: LockOptions): Promise<UserRecord[]>;
  /** An existing record must have been read under its lock, because it holds the sync versions. */
  save(users: readonly UserRecord[]): Promise<void>;
  /**
   * Locks the users in id order, increments each `syncVersion`, and returns the new values by id.
   * For the users in `reminderUserIds`, it also sets `reminderSyncVersion` to the new value.
   */
  incrementSyncVersions(
    ids: readonly string[],
    reminderUserIds?: readonly string[],
  ): Promise<Map<string, number>>;
  /** As `incrementSyncVersions`, for a caller that needs the updated records. */
  lockForChange(ids: readonly string[], reminderUserIds: readonly string[]): Promise<UserRecord[]>;
}
