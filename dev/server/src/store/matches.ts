import type { CrewRow } from '@centrespot/domain/assignments/types';
import type { Match, MatchView } from '@centrespot/domain/matches/types';
import type { MatchFilter, MatchRepository } from '@centrespot/server/store/matches';
import { pick } from 'es-toolkit/object';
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

export function createMatchRepository(tables: SharedTables): MatchRepository {
  const { assignments, matches } = tables;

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
    lock: async (ids) => matches.select(({ id }) => ids.includes(id)),
    async lockByAssignment(assignmentId) {
      const assignment = assignments.get(assignmentId);
      return assignment && matches.get(assignment.matchId);
    },
    save: async (records) => matches.save(records),
  };
}
