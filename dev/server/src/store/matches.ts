import { findLatestAssignment } from '@centrespot/domain/assignments/staff-view';
import { CREW_ROLES, type CrewRow } from '@centrespot/domain/assignments/types';
import type { Match, MatchListItem, MatchView } from '@centrespot/domain/matches/types';
import type {
  MatchFilter,
  MatchRepository,
  SerialisedMatchItem,
} from '@centrespot/server/store/matches';
import { compact } from 'es-toolkit/array';
import { omit, pick } from 'es-toolkit/object';
import { isAtLeast, isEqualTo, isLessThan, isOneOf } from './conditions';
import { getReferencedRow, type SharedTables } from './tables';

export function toMatchView(
  { competitions, teams, stadiums }: SharedTables,
  match: Match,
): MatchView {
  return {
    ...match,
    competition: pick(getReferencedRow(competitions, match.competitionId), [
      'name',
      'season',
      'roles',
    ]),
    homeTeam: pick(getReferencedRow(teams, match.homeTeamId), ['name', 'shortName']),
    awayTeam: pick(getReferencedRow(teams, match.awayTeamId), ['name', 'shortName']),
    stadium: pick(getReferencedRow(stadiums, match.stadiumId), [
      'name',
      'city',
      'address',
      'lat',
      'lng',
    ]),
  };
}

function listCrewRows({ assignments, users }: SharedTables, match: Match): CrewRow[] {
  return assignments
    .select(({ matchId }) => matchId === match.id, {
      getSortKey: ({ creationIndex }) => creationIndex,
    })
    .map((record) => ({
      ...pick(record, ['refereeId', 'role', 'status', 'respondBy']),
      fullName: getReferencedRow(users, record.refereeId).fullName,
    }));
}

function toSerialisedItem(tables: SharedTables, match: Match): SerialisedMatchItem {
  const crewRows = listCrewRows(tables, match);
  const crew = compact(CREW_ROLES.map((role) => findLatestAssignment(crewRows, role))).map((row) =>
    omit(row, ['respondBy']),
  );
  const offers = crewRows.filter(({ status }) => status === 'pending');
  return {
    ...pick(match, ['id', 'kickoffAt', 'status']),
    earliestDeadline: offers.map(({ respondBy }) => respondBy).sort()[0] ?? null,
    json: JSON.stringify({ ...toMatchView(tables, match), crew } satisfies MatchListItem),
  };
}

export function createMatchRepository(tables: SharedTables): MatchRepository {
  const { matches } = tables;

  function selectMatches(filter: MatchFilter): Match[] {
    return matches.select(
      (match) =>
        isOneOf(match.id, filter.ids) &&
        isOneOf(match.status, filter.statuses) &&
        isAtLeast(match.kickoffAt, filter.kickoffFrom) &&
        isLessThan(match.kickoffAt, filter.kickoffBefore) &&
        isEqualTo(match.competitionId, filter.competitionId) &&
        isEqualTo(match.stadiumId, filter.stadiumId) &&
        isEqualTo(match.round, filter.round) &&
        (isOneOf(match.homeTeamId, filter.teamIds) || isOneOf(match.awayTeamId, filter.teamIds)),
      { ...filter, getSortKey: ({ kickoffAt }) => kickoffAt },
    );
  }

  return {
    list: async (filter) => selectMatches(filter),
    listViews: async (filter) => selectMatches(filter).map((match) => toMatchView(tables, match)),
    listWithCrews: async (filter) =>
      selectMatches(filter).map((match) => ({
        ...toMatchView(tables, match),
        crew: listCrewRows(tables, match),
      })),
    listSerialisedItems: async (filter) =>
      selectMatches(filter).map((match) => toSerialisedItem(tables, match)),
    lock: async (ids) => matches.select(({ id }) => ids.includes(id)),
    save: async (records) => matches.save(records),
  };
}
