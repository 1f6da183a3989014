import { toRefereeMatch } from '@centrespot/domain/assignments/referee-view';
import { summarizeCrew, toStaffAssignment } from '@centrespot/domain/assignments/staff-view';
import { isAssignmentActive } from '@centrespot/domain/assignments/status';
import { DomainError, requireFirst } from '@centrespot/domain/common/errors';
import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import { createSearchPredicate } from '@centrespot/domain/common/text';
import { getMatchStatus } from '@centrespot/domain/matches/lifecycle';
import type { MatchQuery } from '@centrespot/domain/matches/schemas';
import type { MatchDetail, MatchListItem } from '@centrespot/domain/matches/types';
import type { SystemContext, UseCaseContext } from '../../services';
import type { MatchFilter } from '../../store/matches';
import type { Repositories } from '../../store/store';

async function resolveTeamIds(
  store: Repositories,
  { teamId, search }: MatchQuery,
): Promise<string[] | undefined> {
  const ids = teamId === undefined ? undefined : [teamId];
  if (!search) return ids;
  const teams = await store.catalog.teams.list({ ids });
  const matchesSearch = createSearchPredicate(search);
  return teams
    .filter(({ name, shortName }) => matchesSearch(`${name} ${shortName}`))
    .map(({ id }) => id);
}

export async function toMatchFilter(store: Repositories, query: MatchQuery): Promise<MatchFilter> {
  return {
    kickoffFrom: query.from,
    kickoffBefore: query.to,
    statuses: query.status && [query.status],
    competitionId: query.competitionId,
    stadiumId: query.stadiumId,
    teamIds: await resolveTeamIds(store, query),
    round: query.round,
    order: query.order,
  };
}

export async function listMatchesWithCrews(
  { store, now }: SystemContext,
  filter: MatchFilter,
): Promise<MatchListItem[]> {
  const matches = await store.matches.listWithCrews(filter);
  return matches.map((match) => ({
    ...match,
    status: getMatchStatus(match, now),
    crew: summarizeCrew(match.crew, now),
  }));
}

export async function getMatch(
  { store, actor, now }: UseCaseContext,
  matchId: string,
): Promise<MatchDetail> {
  const storedMatch = requireFirst(await store.matches.listViews({ ids: [matchId] }));
  const match = { ...storedMatch, status: getMatchStatus(storedMatch, now) };
  const records = await store.assignments.list({ matchIds: [matchId] });

  if (actor.role === 'referee') {
    const ownRecords = records.filter(({ refereeId }) => refereeId === actor.id);
    if (ownRecords.length === 0) throw new DomainError('not_found');
    return toRefereeMatch(
      match,
      ownRecords.some((record) => isAssignmentActive(record, now)),
    );
  }

  const [referees, notifications] = await Promise.all([
    store.users.list({ ids: records.map(({ refereeId }) => refereeId) }),
    store.notifications.list({ assignmentIds: records.map(({ id }) => id) }),
  ]);
  const refereeById = indexById(referees);
  const assignments = records.map((record) =>
    toStaffAssignment(record, getRequired(refereeById, record.refereeId), notifications, now),
  );
  return { ...match, assignments };
}
