import type { Timestamp } from '@centrespot/domain/common/time';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { AssignmentFilter, AssignmentRepository } from '../assignments';
import type { Database } from './database';
import { nestRow, nestRows, readJsonRows } from './json-rows';
import { MATCH_VIEW_COLUMNS } from './matches';
import { matchActiveAssignments } from './roster';
import { compareColumn, hideFromPlanner, matchAll, matchAny } from './sql-helpers';
import { selectTimestamp } from './timestamps';
import { writeRows } from './write-rows';

const ASSIGNMENT_COLUMNS = `
  id, "matchId", "refereeId", role, status, ${selectTimestamp('respondBy')},
  ${selectTimestamp('respondedAt')}, "declineReason", "seenMatchVersion", "seenMatchSnapshot",
  "createdBy", ${selectTimestamp('createdAt')}, ${selectTimestamp('openedAt')},
  "withdrawalCause", "releaseRequest"`;

export const ASSIGNMENT_RECORD_COLUMNS = `${ASSIGNMENT_COLUMNS},
  "creationIndex", ${selectTimestamp('kickoffAt')}, "hasManualDeadline",
  ${selectTimestamp('nudgeAt')}, "syncVersion"`;

const COLUMNS_WITH_MATCH = sql.raw(`${ASSIGNMENT_COLUMNS},
  ${nestRow(`select ${MATCH_VIEW_COLUMNS} from matches where id = own."matchId"`)} as match`);

/** Selects the assignments that meet `condition` as rows of type `AssignmentWithMatch`. */
export function selectAssignmentsWithMatches(
  condition: Expression<SqlBool>,
  now: Timestamp | Expression<Timestamp>,
): RawBuilder<unknown> {
  const crewRows = nestRows(sql`
    select assignments.role, status, "fullName", phone, "sharesPhone"
    from assignments join users on users.id = "refereeId"
    where "matchId" = own."matchId" and ${matchActiveAssignments(now)}`);
  return sql`
    select ${COLUMNS_WITH_MATCH}, ${crewRows} as "crewRows"
    from assignments own where ${condition}`;
}

function buildCondition(filter: AssignmentFilter): Expression<SqlBool> {
  const { refereeIds, kickoffFrom } = filter;
  return matchAll([
    matchAny('id', filter.ids),
    matchAny('matchId', filter.matchIds),
    refereeIds?.length === 1
      ? compareColumn('refereeId', '=', hideFromPlanner(refereeIds[0], 'uuid'))
      : matchAny('refereeId', refereeIds),
    matchAny('status', filter.statuses),
    compareColumn('kickoffAt', '>=', kickoffFrom && hideFromPlanner(kickoffFrom, 'timestamptz')),
    compareColumn('kickoffAt', '<=', filter.kickoffUntil),
    filter.dueAt === undefined
      ? undefined
      : sql<SqlBool>`status = 'pending' and least("nudgeAt", "respondBy") <= ${filter.dueAt}`,
  ]);
}

export function createAssignmentRepository(database: Database): AssignmentRepository {
  return {
    list: (filter) =>
      readJsonRows(
        database,
        sql`
          select ${sql.raw(ASSIGNMENT_RECORD_COLUMNS)} from assignments
          where ${buildCondition(filter)} order by "creationIndex" limit ${filter.limit ?? null}`,
      ),

    listWithMatches: (filter, now) =>
      readJsonRows(database, selectAssignmentsWithMatches(buildCondition(filter), now)),

    save: (assignments) => writeRows(database, 'assignments', assignments, ['id']),
  };
}
