import type { AssignmentRecord } from '@centrespot/domain/assignments/types';
import type { Timestamp } from '@centrespot/domain/common/time';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { AssignmentFilter, AssignmentRepository, AssignmentWithMatch } from '../assignments';
import type { Database } from './database';
import { CATALOG_COLUMNS } from './matches';
import { matchActiveAssignments } from './roster';
import {
  compareColumn,
  hideFromPlanner,
  matchAll,
  matchAny,
  matchVersionsAfter,
  writeRows,
} from './sql-helpers';
import { selectTimestamp } from './timestamps';

const MATCH_COLUMN = sql`(
  select row_to_json(match) from (
    select id, "competitionId", "homeTeamId", "awayTeamId", "stadiumId",
      ${selectTimestamp('kickoffAt')}, status, "cancelReason", "postponeReason", round, "fixtureNo",
      notes, ${selectTimestamp('updatedAt')}, version, ${sql.join(CATALOG_COLUMNS)}
    from matches where id = own."matchId") match) as match`;

function selectCrewRows(now: Timestamp): Expression<unknown> {
  return sql`(
    select coalesce(json_agg(crewmate), '[]') from (
      select assignments.role, status, "fullName", phone, "sharesPhone"
      from assignments join users on users.id = "refereeId"
      where "matchId" = own."matchId" and ${matchActiveAssignments(now)}) crewmate) as "crewRows"`;
}

function buildCondition(filter: AssignmentFilter): Expression<SqlBool> {
  const { refereeIds, kickoffFrom } = filter;
  return matchAll([
    matchAny('id', filter.ids),
    matchAny('matchId', filter.matchIds),
    filter.crewOfAssignmentId === undefined
      ? undefined
      : sql<SqlBool>`"matchId" = (select "matchId" from assignments where id = ${filter.crewOfAssignmentId})`,
    refereeIds?.length === 1
      ? compareColumn('refereeId', '=', hideFromPlanner(refereeIds[0], 'uuid'))
      : matchAny('refereeId', refereeIds),
    matchAny('status', filter.statuses),
    compareColumn('kickoffAt', '>=', kickoffFrom && hideFromPlanner(kickoffFrom, 'timestamptz')),
    compareColumn('kickoffAt', '<=', filter.kickoffUntil),
    matchVersionsAfter(filter.syncVersionAfter),
    filter.dueAt === undefined
      ? undefined
      : sql<SqlBool>`status = 'pending' and least("nudgeAt", "respondBy") <= ${filter.dueAt}`,
  ]);
}

export function createAssignmentRepository(database: Database): AssignmentRepository {
  return {
    async list(filter) {
      const { rows } = await sql<AssignmentRecord>`
        select * from assignments where ${buildCondition(filter)}
        order by "creationIndex" limit ${filter.limit ?? null}`.execute(database);
      return rows;
    },

    async listWithMatches(filter, now) {
      const { rows } = await sql<AssignmentWithMatch>`
        select id, "matchId", "refereeId", role, status, "respondBy", "respondedAt",
          "declineReason", "seenMatchVersion", "seenMatchSnapshot", "createdBy", "createdAt",
          "openedAt", "withdrawalCause", "releaseRequest", ${MATCH_COLUMN}, ${selectCrewRows(now)}
        from assignments own where ${buildCondition(filter)}`.execute(database);
      return rows;
    },

    save: (assignments) => writeRows(database, 'assignments', assignments, ['id']),
  };
}
