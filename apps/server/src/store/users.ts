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

/** The fields of a user on which the checks and side effects of a crew change depend. */
export const CREW_USER_FIELDS = [
  'id',
  'role',
  'fullName',
  'active',
  'category',
  'duties',
  'excludedTeamIds',
  'reminderLeadHours',
  'syncVersion',
] as const;
export type CrewUser = Pick<UserRecord, (typeof CREW_USER_FIELDS)[number]>;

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
  /** As `incrementSyncVersions`, and returns the updated users. */
  lockForChange(ids: readonly string[], reminderUserIds: readonly string[]): Promise<CrewUser[]>;
}
