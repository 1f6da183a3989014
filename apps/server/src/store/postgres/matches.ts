import type { MatchView } from '@centrespot/domain/matches/types';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { MatchFilter, MatchRepository } from '../matches';
import type { Database, Tables } from './database';
import { compareColumn, matchAll, matchAny, matchRowsAfter, writeRows } from './sql-helpers';

const VIEW_COLUMNS = [
  sql<MatchView['competition']>`(
    select json_build_object('name', name, 'season', season, 'roles', roles)
    from competitions where id = matches."competitionId")`.as('competition'),
  sql<MatchView['homeTeam']>`(
    select json_build_object('name', name, 'shortName', "shortName")
    from teams where id = matches."homeTeamId")`.as('homeTeam'),
  sql<MatchView['awayTeam']>`(
    select json_build_object('name', name, 'shortName', "shortName")
    from teams where id = matches."awayTeamId")`.as('awayTeam'),
  sql<MatchView['stadium']>`(
    select json_build_object('name', name, 'city', city, 'address', address, 'lat', lat, 'lng', lng)
    from stadiums where id = matches."stadiumId")`.as('stadium'),
];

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

    listViews: (filter) => buildListQuery(database, filter).select(VIEW_COLUMNS).execute(),

    lock: (ids, { skipLocked = false } = {}) =>
      database
        .selectFrom('matches')
        .selectAll()
        .where(matchAll([matchAny('id', ids)]))
        .orderBy('id')
        .forNoKeyUpdate()
        .$if(skipLocked, (query) => query.skipLocked())
        .execute(),

    save: (matches) => writeRows(database, 'matches', matches, ['id']),
  };
}
