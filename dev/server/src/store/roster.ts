import { isAssignmentActive } from '@centrespot/domain/assignments/status';
import type { AssignmentRecord } from '@centrespot/domain/assignments/types';
import { toPeriod } from '@centrespot/domain/availability/period';
import { getEarlierTimestamp, type Timestamp } from '@centrespot/domain/common/time';
import { toRefereeProfile } from '@centrespot/domain/fairness/season';
import type { Match } from '@centrespot/domain/matches/types';
import { getUserSearchText } from '@centrespot/domain/users/user-record';
import type {
  AvailabilityRepository,
  LoadCount,
  RosterRepository,
} from '@centrespot/server/store/rounds';
import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import { isEqualTo, isOneOf } from './conditions';
import { getId, type SharedTables } from './tables';

function toLoadCounts(records: readonly AssignmentRecord[]): LoadCount[] {
  const counts = new Map<string, LoadCount>();
  for (const { refereeId, role, status, respondBy } of records) {
    const key = `${refereeId}:${role}`;
    const count = counts.get(key) ?? { refereeId, role, matchCount: 0, earliestRespondBy: null };
    count.matchCount += 1;
    if (status === 'pending') {
      count.earliestRespondBy = getEarlierTimestamp(
        count.earliestRespondBy ?? respondBy,
        respondBy,
      );
    }
    counts.set(key, count);
  }
  return [...counts.values()];
}

export function createRosterRepository(
  { users, competitions, matches, assignments }: SharedTables,
  availability: AvailabilityRepository,
): RosterRepository {
  function selectMatches(
    seasons: readonly number[] | undefined,
    predicate: (match: Match) => boolean = () => true,
  ): Match[] {
    const competitionIds = competitions.select(({ season }) => isOneOf(season, seasons)).map(getId);
    return matches.select(
      (match) => competitionIds.includes(match.competitionId) && predicate(match),
      { getSortKey: ({ kickoffAt }) => kickoffAt },
    );
  }

  function selectCrews(selectedMatches: readonly Match[], now: Timestamp): AssignmentRecord[] {
    const matchIds = new Set(selectedMatches.map(getId));
    return assignments.select(
      (record) => matchIds.has(record.matchId) && isAssignmentActive(record, now),
      { getSortKey: ({ creationIndex }) => creationIndex },
    );
  }

  return {
    listReferees: async () =>
      users
        .select(({ role }) => role === 'referee', { getSortKey: getUserSearchText })
        .map(toRefereeProfile),

    listSyncVersions: async () =>
      users.select(() => true).map((user) => pick(user, ['id', 'syncVersion'])),

    getRevision: async () =>
      sumBy(
        users.select(() => true),
        ({ syncVersion }) => syncVersion + 1,
      ),

    countLoads: async ({ seasons, refereeIds }, now) =>
      toLoadCounts(
        selectCrews(selectMatches(seasons), now).filter(({ refereeId }) =>
          isOneOf(refereeId, refereeIds),
        ),
      ),

    async readSchedules({ refereeIds, kickoffFrom, kickoffUntil, dateFrom, dateUntil }, now) {
      const bookings = assignments.select(
        (record) =>
          record.kickoffAt >= kickoffFrom &&
          record.kickoffAt <= kickoffUntil &&
          isOneOf(record.refereeId, refereeIds) &&
          isAssignmentActive(record, now),
        { getSortKey: ({ kickoffAt }) => kickoffAt },
      );
      const blocks = await availability.list({ refereeIds, endDateFrom: dateFrom });
      return {
        bookings: bookings.map((record) =>
          pick(record, ['matchId', 'role', 'refereeId', 'kickoffAt']),
        ),
        blocks: blocks
          .filter(({ startDate }) => startDate <= dateUntil)
          .map((block) => ({ refereeId: block.refereeId, ...toPeriod(block) })),
      };
    },

    async listFixtures({ competitionId, seasons, teamIds }, now) {
      const selectedMatches = selectMatches(
        seasons,
        (match) =>
          (match.status === 'scheduled' || match.status === 'completed') &&
          isEqualTo(match.competitionId, competitionId) &&
          (isOneOf(match.homeTeamId, teamIds) || isOneOf(match.awayTeamId, teamIds)),
      );
      const crewByMatchId = groupBy(selectCrews(selectedMatches, now), ({ matchId }) => matchId);
      return selectedMatches.map((match) => ({
        ...pick(match, ['id', 'kickoffAt', 'homeTeamId', 'awayTeamId', 'round']),
        crew: (crewByMatchId[match.id] ?? []).map((record) => pick(record, ['refereeId', 'role'])),
      }));
    },
  };
}
