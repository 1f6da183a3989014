import { foldCase } from '@centrespot/domain/common/text';
import type { UserRecord } from '@centrespot/domain/users/types';
import { getUserSearchText } from '@centrespot/domain/users/user-record';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { CREW_USER_FIELDS, type CrewUser, type UserFilter, type UserRepository } from '../users';
import type { Database, Tables } from './database';
import { precompileJsonQuery, readJsonRows } from './json-rows';
import {
  buildLockClauses,
  compareColumn,
  matchAll,
  matchAny,
  matchAnyId,
  matchRowsAfter,
  precompileQuery,
} from './sql-helpers';
import { selectTimestamp } from './timestamps';
import { writeRows } from './write-rows';

export const USER_COLUMNS = `
  id, "authId", role, "fullName", email, phone, "licenceNo", category, active,
  "reminderLeadHours", "pushToken", ${selectTimestamp('createdAt')}, language,
  "receivesReminderMail", "sharesPhone", duties, "homeLat", "homeLng", "excludedTeamIds",
  ${selectTimestamp('invitedAt')}, ${selectTimestamp('anonymisedAt')}, "syncVersion",
  "reminderSyncVersion", "minSyncCursor", "calendarFeedTokenHash"`;

function toUserRow(user: UserRecord): Tables['users'] {
  const licenceKey = user.licenceNo === null ? null : foldCase(user.licenceNo);
  return { ...user, licenceKey, searchText: getUserSearchText(user) };
}

function buildListQuery(columns: string, filter: UserFilter): RawBuilder<unknown> {
  const condition = matchAll([
    matchAny('id', filter.ids),
    matchAny('email', filter.emails),
    matchAny('licenceKey', filter.licenceNos?.map(foldCase)),
    matchAny('role', filter.roles),
    compareColumn('active', '=', filter.active),
    filter.isInvited === undefined
      ? undefined
      : sql<SqlBool>`("invitedAt" is not null) = ${filter.isInvited}`,
    compareColumn('category', '=', filter.category),
    compareColumn('calendarFeedTokenHash', '=', filter.calendarFeedTokenHash),
    // A search term holds only letters and digits, so it cannot contain a wildcard.
    filter.searchTerms &&
      sql<SqlBool>`"searchText" like all(${filter.searchTerms.map((term) => `%${term}%`)})`,
    matchRowsAfter('users', 'searchText', 'asc', filter.afterId),
  ]);
  return sql`
    select ${sql.raw(columns)} from users where ${condition}
    order by "searchText", id limit ${filter.limit ?? null}`;
}

type VersionIncrementValues = Parameters<UserRepository['lockForChange']>;

const VERSION_INCREMENT = sql`
  update users
  set "syncVersion" = "syncVersion" + 1,
    "reminderSyncVersion" = case when id = any($2)
      then "syncVersion" + 1 else "reminderSyncVersion" end
  where id = any(array(
    select id from users where ${matchAnyId('id', '$1')} order by id for no key update))`;

const incrementVersions = precompileQuery<
  Pick<UserRecord, 'id' | 'syncVersion'>,
  VersionIncrementValues
>(sql`${VERSION_INCREMENT} returning id, "syncVersion"`);

const lockCrewUsers = precompileJsonQuery<CrewUser, VersionIncrementValues>(
  sql`${VERSION_INCREMENT} returning ${sql.join(CREW_USER_FIELDS.map((field) => sql.id(field)))}`,
);

export function createUserRepository(database: Database): UserRepository {
  return {
    list: (filter) => readJsonRows(database, buildListQuery(USER_COLUMNS, filter)),

    listNames: (filter) => readJsonRows(database, buildListQuery('id, "fullName"', filter)),

    lock: (ids, options) =>
      readJsonRows(
        database,
        sql`select ${sql.raw(USER_COLUMNS)} from users ${buildLockClauses(ids, options)}`,
      ),

    save: (users) => writeRows(database, 'users', users.map(toUserRow), ['id']),

    async incrementSyncVersions(ids, reminderUserIds = []) {
      const rows = await incrementVersions(database, ids, reminderUserIds);
      return new Map(rows.map(({ id, syncVersion }) => [id, syncVersion]));
    },

    lockForChange: (ids, reminderUserIds) => lockCrewUsers(database, ids, reminderUserIds),
  };
}
