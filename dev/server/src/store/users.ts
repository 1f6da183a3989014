import { foldCase } from '@centrespot/domain/common/text';
import type { UserRecord } from '@centrespot/domain/users/types';
import { getUserSearchText } from '@centrespot/domain/users/user-record';
import {
  CREW_USER_FIELDS,
  type UserFilter,
  type UserRepository,
} from '@centrespot/server/store/users';
import { pick } from 'es-toolkit/object';
import { isEqualTo, isOneOf } from './conditions';
import type { SharedTables } from './tables';

export function createUserRepository({ users }: SharedTables): UserRepository {
  function selectUsers(filter: UserFilter): UserRecord[] {
    return users.select(
      (user) =>
        isOneOf(user.id, filter.ids) &&
        isOneOf(user.email, filter.emails) &&
        isOneOf(user.licenceNo && foldCase(user.licenceNo), filter.licenceNos?.map(foldCase)) &&
        isOneOf(user.role, filter.roles) &&
        isEqualTo(user.active, filter.active) &&
        isEqualTo(user.invitedAt !== null, filter.isInvited) &&
        isEqualTo(user.category, filter.category) &&
        isEqualTo(user.calendarFeedTokenHash, filter.calendarFeedTokenHash) &&
        (filter.searchTerms ?? []).every((term) => getUserSearchText(user).includes(term)),
      { ...filter, getSortKey: getUserSearchText },
    );
  }

  function incrementVersions(
    ids: readonly string[],
    reminderUserIds: readonly string[],
  ): UserRecord[] {
    const records = users.select(({ id }) => ids.includes(id));
    for (const user of records) {
      user.syncVersion += 1;
      if (reminderUserIds.includes(user.id)) user.reminderSyncVersion = user.syncVersion;
    }
    users.save(records);
    return records;
  }

  return {
    list: async (filter) => selectUsers(filter),
    listNames: async (filter) => selectUsers(filter).map(({ id, fullName }) => ({ id, fullName })),

    lock: async (ids) => users.select(({ id }) => ids.includes(id)),

    save: async (records) => users.save(records),

    lockForChange: async (ids, reminderUserIds) =>
      incrementVersions(ids, reminderUserIds).map((user) => pick(user, CREW_USER_FIELDS)),

    async incrementSyncVersions(ids, reminderUserIds = []) {
      const records = incrementVersions(ids, reminderUserIds);
      return new Map(records.map(({ id, syncVersion }) => [id, syncVersion]));
    },
  };
}
