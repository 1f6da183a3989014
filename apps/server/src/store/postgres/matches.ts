import { CREW_ROLES } from '@centrespot/domain/assignments/types';
import { compact } from 'es-toolkit/array';
import { identity } from 'es-toolkit/function';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { MatchFilter, MatchRepository, SerialisedMatchItem } from '../matches';
import type { Database } from './database';
import { nestRow, nestRows, readJsonRows } from './json-rows';
import {
  buildLockClauses,
  compareColumn,
  hideFromPlanner,
  matchAll,
  matchAny,
  matchRowsAfter,
} from './sql-helpers';
import { selectTimestamp } from './timestamps';
import { writeRows } from './write-rows';

export const MATCH_COLUMNS = `
  id, "competitionId", "homeTeamId", "awayTeamId", "stadiumId", ${selectTimestamp('kickoffAt')},
  status, "cancelReason", "postponeReason", round, "fixtureNo", notes,
  ${selectTimestamp('updatedAt')}, version`;

export const MATCH_VIEW_COLUMNS = `${MATCH_COLUMNS},
  ${nestRow('select name, season, roles from competitions where id = "competitionId"')} as competition,
  ${nestRow('select name, "shortName" from teams where id = "homeTeamId"')} as "homeTeam",
  ${nestRow('select name, "shortName" from teams where id = "awayTeamId"')} as "awayTeam",
  ${nestRow('select name, city, address, lat, lng from stadiums where id = "stadiumId"')} as stadium`;

const CREW_ROWS = nestRows(
  sql.raw(`
    select "refereeId", role, status, ${selectTimestamp('respondBy')},
      (select "fullName" from users where id = "refereeId")
    from assignments where "matchId" = matches.id order by "creationIndex"`),
);

const ROLE_INDEX = `array_position('{${CREW_ROLES.join()}}'::text[], role)`;

/** The rows that `summarizeCrew` selects: the latest of each role, in role order. */
const CREW_SLOT_SUMMARIES = `to_json(array(select slot from (
  select distinct on (${ROLE_INDEX})
    role, status, "refereeId", (select "fullName" from users where id = "refereeId")
  from assignments where "matchId" = matches.id
  order by ${ROLE_INDEX}, "creationIndex" desc) slot))`;

/**
 * Only a scheduled match has pending offers. With `status` in the WHERE clause, outdated statistics
 * could make the planner scan an index of all pending offers for each match.
 */
const EARLIEST_DEADLINE = `case when status = 'scheduled' then (
  select min("respondBy") filter (where status = 'pending')
  from assignments where "matchId" = matches.id) end`;

const SERIALISED_ITEM_COLUMNS = sql.raw(`
  id, "kickoffAt", status, ${EARLIEST_DEADLINE} as "earliestDeadline",
  ${nestRow(`select ${MATCH_VIEW_COLUMNS}, ${CREW_SLOT_SUMMARIES} as crew`)}::text as json`);

function listAttributeConditions(filter: MatchFilter): Expression<SqlBool>[] {
  const { teamIds } = filter;
  return compact([
    matchAny('id', filter.ids),
    matchAny('status', filter.statuses),
    compareColumn('competitionId', '=', filter.competitionId),
    compareColumn('stadiumId', '=', filter.stadiumId),
    compareColumn('round', '=', filter.round),
    teamIds && sql<SqlBool>`("homeTeamId" = any(${teamIds}) or "awayTeamId" = any(${teamIds}))`,
  ]);
}

function buildListQuery<Row>(columns: RawBuilder<unknown>, filter: MatchFilter): RawBuilder<Row> {
  const { order = 'asc', kickoffFrom, limit = null } = filter;
  const attributeConditions = listAttributeConditions(filter);
  // Without an attribute's index to choose from, one plan serves every page.
  const toOperand: (value: unknown, type: 'integer' | 'timestamptz') => unknown =
    attributeConditions.length === 0 ? hideFromPlanner : identity;
  const condition = matchAll([
    ...attributeConditions,
    compareColumn('kickoffAt', '>=', kickoffFrom && toOperand(kickoffFrom, 'timestamptz')),
    compareColumn('kickoffAt', '<', filter.kickoffBefore),
    matchRowsAfter('matches', 'kickoffAt', order, filter.afterId),
  ]);
  const direction = order === 'asc' ? sql`asc` : sql`desc`;
  return sql`
    select ${columns} from matches where ${condition}
    order by matches."kickoffAt" ${direction}, id ${direction} limit ${toOperand(limit, 'integer')}`;
}

export function createMatchRepository(database: Database): MatchRepository {
  return {
    list: (filter) => readJsonRows(database, buildListQuery(sql.raw(MATCH_COLUMNS), filter)),

    listViews: (filter) =>
      readJsonRows(database, buildListQuery(sql.raw(MATCH_VIEW_COLUMNS), filter)),

    listWithCrews(filter) {
      const columns = sql`${sql.raw(MATCH_VIEW_COLUMNS)}, ${CREW_ROWS} as crew`;
      return readJsonRows(database, buildListQuery(columns, filter));
    },

    async listSerialisedItems(filter) {
      const query = buildListQuery<SerialisedMatchItem>(SERIALISED_ITEM_COLUMNS, filter);
      const { rows } = await query.execute(database);
      return rows;
    },

    lock: (ids) =>
      readJsonRows(
        database,
        sql`select ${sql.raw(MATCH_COLUMNS)} from matches ${buildLockClauses(ids)}`,
      ),

    save: (matches) => writeRows(database, 'matches', matches, ['id']),
  };
}
