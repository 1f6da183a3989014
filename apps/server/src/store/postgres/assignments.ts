import { sql, type SqlBool } from 'kysely';
import type { AssignmentRepository } from '../assignments';
import type { Database } from './database';
import { compareColumn, matchAll, matchAny, writeRows } from './sql-helpers';

export function createAssignmentRepository(database: Database): AssignmentRepository {
  return {
    list: (filter) =>
      database
        .selectFrom('assignments')
        .selectAll()
        .where(
          matchAll([
            matchAny('id', filter.ids),
            matchAny('matchId', filter.matchIds),
            matchAny('refereeId', filter.refereeIds),
            matchAny('status', filter.statuses),
            compareColumn('kickoffAt', '>=', filter.kickoffFrom),
            compareColumn('kickoffAt', '<=', filter.kickoffUntil),
            compareColumn('syncVersion', '>', filter.syncVersionAfter),
            filter.dueAt === undefined
              ? undefined
              : sql<SqlBool>`status = 'pending' and least("nudgeAt", "respondBy") <= ${filter.dueAt}`,
          ]),
        )
        .orderBy('creationIndex')
        .limit(filter.limit ?? null)
        .execute(),

    listCrewRows: (matchIds) =>
      database
        .selectFrom('assignments')
        .innerJoin('users', 'users.id', 'refereeId')
        .select([
          'assignments.id',
          'matchId',
          'refereeId',
          'assignments.role',
          'status',
          'respondBy',
        ])
        .select(['fullName', 'phone', 'sharesPhone'])
        .where(matchAll([matchAny('matchId', matchIds)]))
        .orderBy('creationIndex')
        .execute(),

    save: (assignments) => writeRows(database, 'assignments', assignments, ['id']),
  };
}
