import { foldCase } from '@centrespot/domain/common/text';
import type { UserRecord } from '@centrespot/domain/users/types';
import { getUserSearchText } from '@centrespot/domain/users/user-record';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { UserFilter, UserRepository } from '../users';
import type { Database, Tables } from './database';
import {
  compareColumn,
  matchAll,
  matchAny,
  matchRowsAfter,
  padArray,
  writeRows,
} from './sql-helpers';

export function toUserRecord({ licenceKey, searchText, ...user }: Tables['users']): UserRecord {
  return user;
}

function toUserRow(user: UserRecord): Tables['users'] {
  const licenceKey = user.licenceNo === null ? null : foldCase(user.licenceNo);
  return { ...user, licenceKey, searchText: getUserSearchText(user) };
}

function buildListQuery(
  database: Database,
  filter: UserFilter,
): SelectQueryBuilder<Tables, 'users', object> {
  return database
    .selectFrom('users')
    .where(
      matchAll([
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
      ]),
    )
    .orderBy('searchText')
    .orderBy('id')
    .limit(filter.limit ?? null);
}

function buildVersionIncrement(
  ids: readonly string[],
  reminderUserIds: readonly string[],
): Expression<unknown> {
  return sql`
    update users
    set "syncVersion" = "syncVersion" + 1,
      "reminderSyncVersion" = case when id = any(${reminderUserIds})
        then "syncVersion" + 1 else "reminderSyncVersion" end
    where id = any(array(
      select id from users where id = any(${padArray(ids)}) order by id for no key update))`;
}

export function createUserRepository(database: Database): UserRepository {
  return {
    async list(filter) {
      const rows = await buildListQuery(database, filter).selectAll().execute();
      return rows.map(toUserRecord);
    },

    listNames: (filter) => buildListQuery(database, filter).select(['id', 'fullName']).execute(),

    async lock(ids, { skipLocked = false } = {}) {
      const rows = await database
        .selectFrom('users')
        .selectAll()
        .where(matchAll([matchAny('id', ids)]))
        .orderBy('id')
        .forNoKeyUpdate()
        .$if(skipLocked, (query) => query.skipLocked())
        .execute();
      return rows.map(toUserRecord);
    },

    save: (users) => writeRows(database, 'users', users.map(toUserRow), ['id']),

    async incrementSyncVersions(ids, reminderUserIds = []) {
      const { rows } = await sql<Pick<UserRecord, 'id' | 'syncVersion'>>`
        ${buildVersionIncrement(ids, reminderUserIds)} returning id, "syncVersion"`.execute(
        database,
      );
      return new Map(rows.map(({ id, syncVersion }) => [id, syncVersion]));
    },

    async lockForChange(ids, reminderUserIds) {
      const { rows } = await sql<Tables['users']>`
        ${buildVersionIncrement(ids, reminderUserIds)} returning *`.execute(database);
      return rows.map(toUserRecord);
    },
  };
}
