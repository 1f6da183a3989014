import type { CrewRole } from '@centrespot/domain/assignments/types';
import { requireFirst } from '@centrespot/domain/common/errors';
import type { Timestamp } from '@centrespot/domain/common/time';
import type { Fixture } from '@centrespot/domain/fairness/season';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { LoadCount, RosterRepository, ScheduleRows } from '../rounds';
import type { Database } from './database';
import { nestRows } from './json-rows';
import { compareColumn, matchAll, matchAny, matchAnyId, precompileQuery } from './sql-helpers';
import { selectTimestamp } from './timestamps';

/** PostgreSQL builds arrays much faster than JSON objects. */
interface FixtureRow extends Omit<Fixture, 'crew'> {
  crew: [refereeId: string, role: CrewRole][];
}

/** The condition of `isAssignmentActive`, in the form that the partial indexes have. */
export function matchActiveAssignments(
  now: Timestamp | Expression<Timestamp>,
): Expression<SqlBool> {
  return sql`assignments.status in ('pending', 'accepted')
    and (assignments.status = 'accepted' or assignments."respondBy" > ${now})`;
}

function matchSeasons(seasons: readonly number[]): Expression<SqlBool> {
  return sql`"competitionId" in (select id from competitions where season = any(${seasons}))`;
}

type ScheduleValues = [
  kickoffFrom: Timestamp,
  kickoffUntil: Timestamp,
  dateFrom: string,
  dateUntil: string,
  now: Timestamp,
];

/**
 * The subqueries hide the parameters from the planner. By the statistics, the round being appointed
 * is empty, and scanning all of it looks free.
 */
function selectSchedules(refereeCondition: Expression<SqlBool>): RawBuilder<unknown> {
  const bookings = sql`
    select "matchId", role, "refereeId", ${sql.raw(selectTimestamp('kickoffAt'))} from assignments
    where "kickoffAt" between (select $1::timestamptz) and (select $2::timestamptz)
      and ${matchActiveAssignments(sql`(select $5::timestamptz)`)} and ${refereeCondition}
    order by assignments."kickoffAt"`;
  const blocks = sql`
    select "refereeId", "startDate", "endDate", weekdays, "startTime", "endTime", "timeZone"
    from availability_blocks
    where ("endDate" is null or "endDate" >= (select $3::text)) and "startDate" <= (select $4::text)
      and ${refereeCondition}
    order by "startDate", id`;
  return sql`select ${nestRows(bookings)} as bookings, ${nestRows(blocks)} as blocks`;
}

const readAllSchedules = precompileQuery<ScheduleRows, ScheduleValues>(selectSchedules(sql`true`));

const readRefereeSchedules = precompileQuery<
  ScheduleRows,
  [...ScheduleValues, refereeIds: readonly string[]]
>(selectSchedules(matchAnyId('refereeId', '$6')));

export function createRosterRepository(database: Database): RosterRepository {
  return {
    listReferees: () =>
      database
        .selectFrom('users')
        .select(['id', 'fullName', 'active', 'category'])
        .select(['duties', 'homeLat', 'homeLng', 'excludedTeamIds'])
        .where('role', '=', 'referee')
        .orderBy('searchText')
        .orderBy('id')
        .execute(),

    listSyncVersions: () => database.selectFrom('users').select(['id', 'syncVersion']).execute(),

    async getRevision() {
      const { revision } = await database
        .selectFrom('users')
        .select(sql<string>`count(*) + coalesce(sum("syncVersion"), 0)`.as('revision'))
        .executeTakeFirstOrThrow();
      return Number(revision);
    },

    async countLoads({ seasons, refereeIds }, now) {
      const condition = matchAll([
        matchActiveAssignments(now),
        matchSeasons(seasons),
        matchAny('refereeId', refereeIds),
      ]);
      const { rows } = await sql<LoadCount>`
        select "refereeId", role, count(*)::integer as "matchCount",
          min("respondBy") filter (where assignments.status = 'pending') as "earliestRespondBy"
        from assignments join matches on matches.id = "matchId"
        where ${condition}
        group by "refereeId", role`.execute(database);
      return rows;
    },

    async readSchedules({ refereeIds, kickoffFrom, kickoffUntil, dateFrom, dateUntil }, now) {
      const values: ScheduleValues = [kickoffFrom, kickoffUntil, dateFrom, dateUntil, now];
      const rows = refereeIds
        ? await readRefereeSchedules(database, ...values, refereeIds)
        : await readAllSchedules(database, ...values);
      return requireFirst(rows);
    },

    async listFixtures({ competitionId, seasons, teamIds }, now) {
      const condition = matchAll([
        compareColumn('competitionId', '=', competitionId),
        seasons && matchSeasons(seasons),
        teamIds && sql<SqlBool>`("homeTeamId" = any(${teamIds}) or "awayTeamId" = any(${teamIds}))`,
      ]);
      const { rows } = await sql<FixtureRow>`
        select id, "kickoffAt", "homeTeamId", "awayTeamId", round, to_json(array(
          select array["refereeId"::text, role] from assignments
          where "matchId" = matches.id and ${matchActiveAssignments(now)})) as crew
        from matches
        where status in ('scheduled', 'completed') and ${condition}
        order by "kickoffAt", id`.execute(database);
      return rows.map((row) => ({
        ...row,
        crew: row.crew.map(([refereeId, role]) => ({ refereeId, role })),
      }));
    },
  };
}
