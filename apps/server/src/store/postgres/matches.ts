import type { CrewRow } from '@centrespot/domain/assignments/types';
import type { MatchView } from '@centrespot/domain/matches/types';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { MatchFilter, MatchRepository } from '../matches';
import type { Database, Tables } from './database';
import { compareColumn, matchAll, matchAny, matchRowsAfter, writeRows } from './sql-helpers';
import { selectTimestamp } from './timestamps';

/** The columns that make a row of `matches` a `MatchView`. */
export const CATALOG_COLUMNS = [
  sql<MatchView['competition']>`(
    select row_to_json(competition) from (
      select name, season, roles from competitions where id = "competitionId") competition)`.as(
    'competition',
  ),
  sql<MatchView['homeTeam']>`(
    select row_to_json(team) from (
      select name, "shortName" from teams where id = "homeTeamId") team)`.as('homeTeam'),
  sql<MatchView['awayTeam']>`(
    select row_to_json(team) from (
      select name, "shortName" from teams where id = "awayTeamId") team)`.as('awayTeam'),
  sql<MatchView['stadium']>`(
    select row_to_json(stadium) from (
      select name, city, address, lat, lng from stadiums where id = "stadiumId") stadium)`.as(
    'stadium',
  ),
];

const CREW_COLUMN = sql<CrewRow[]>`(
  select coalesce(json_agg(slot), '[]') from (
    select "refereeId", assignments.role, status, ${selectTimestamp('respondBy')},
      "fullName"
    from assignments join users on users.id = "refereeId"
    where "matchId" = matches.id order by "creationIndex") slot)`.as('crew');

function buildListQuery(
  database: Database,
  filter: MatchFilter,
): SelectQueryBuilder<Tables, 'matches', Tables['matches']> {
  const { order = 'asc', teamIds } = filter;
  return database
    .selectFrom('matches')
    .selectAll()
    .where(
      matchAll([
        matchAny('id', filter.ids),
        matchAny('status', filter.statuses),
        compareColumn('kickoffAt', '>=', filter.kickoffFrom),
        compareColumn('kickoffAt', '<', filter.kickoffBefore),
        compareColumn('competitionId', '=', filter.competitionId),
        compareColumn('stadiumId', '=', filter.stadiumId),
        compareColumn('round', '=', filter.round),
        teamIds && sql<SqlBool>`("homeTeamId" = any(${teamIds}) or "awayTeamId" = any(${teamIds}))`,
        matchRowsAfter('matches', 'kickoffAt', order, filter.afterId),
      ]),
    )
    .orderBy('kickoffAt', order)
    .orderBy('id', order)
    .limit(filter.limit ?? null);
}

export function createMatchRepository(database: Database): MatchRepository {
  return {
    list: (filter) => buildListQuery(database, filter).execute(),

    listViews: (filter) => buildListQuery(database, filter).select(CATALOG_COLUMNS).execute(),

    listWithCrews: (filter) =>
      buildListQuery(database, filter).select(CATALOG_COLUMNS).select(CREW_COLUMN).execute(),

    lock: (ids, { skipLocked = false } = {}) =>
      database
        .selectFrom('matches')
        .selectAll()
        .where(matchAll([matchAny('id', ids)]))
        .orderBy('id')
        .forNoKeyUpdate()
        .$if(skipLocked, (query) => query.skipLocked())
        .execute(),

    async lockByAssignment(assignmentId) {
      const { rows } = await sql<Tables['matches']>`
        select * from matches
        where id = (select "matchId" from assignments where id = ${assignmentId})
        for no key update`.execute(database);
      return rows[0];
    },

    save: (matches) => writeRows(database, 'matches', matches, ['id']),
  };
}
