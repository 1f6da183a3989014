import type { Timestamp } from '@centrespot/domain/common/time';
import type { Booking } from '@centrespot/domain/eligibility/clash';
import type { Fixture } from '@centrespot/domain/fairness/season';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { LoadCount, RosterRepository } from '../rounds';
import type { Database } from './database';
import { compareColumn, hideFromPlanner, matchAll, matchAny } from './sql-helpers';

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

    async listBookings({ kickoffFrom, kickoffUntil, refereeIds }, now) {
      // By the statistics, the round being appointed is empty, and scanning all of it looks free.
      const { rows } = await sql<Booking>`
        select "matchId", role, "refereeId", "kickoffAt" from assignments
        where "kickoffAt" >= ${hideFromPlanner(kickoffFrom, 'timestamptz')}
          and "kickoffAt" <= ${hideFromPlanner(kickoffUntil, 'timestamptz')}
          and ${matchAll([matchActiveAssignments(now), matchAny('refereeId', refereeIds)])}
        order by "kickoffAt"`.execute(database);
      return rows;
    },

    async listFixtures({ competitionId, seasons, teamIds }, now) {
      const condition = matchAll([
        compareColumn('competitionId', '=', competitionId),
        seasons && matchSeasons(seasons),
        teamIds && sql<SqlBool>`("homeTeamId" = any(${teamIds}) or "awayTeamId" = any(${teamIds}))`,
      ]);
      const { rows } = await sql<Fixture>`
        select id, "kickoffAt", "homeTeamId", "awayTeamId", round, to_json(array(
          select json_build_object('refereeId', "refereeId", 'role', role)
          from assignments
          where "matchId" = matches.id and ${matchActiveAssignments(now)}
          order by "creationIndex")) as crew
        from matches
        where status in ('scheduled', 'completed') and ${condition}
        order by "kickoffAt", id`.execute(database);
      return rows;
    },
  };
}
