import { groupBy } from 'es-toolkit/array';
import type { CrewRole } from '../assignments/types';
import type { Booking } from '../eligibility/clash';
import type { SlotMatch } from '../eligibility/judge';
import type { Match } from '../matches/types';
import type { User } from '../users/types';
import { createEmptyLoad, getRoleGroup, type Load } from './role-groups';

export interface Official {
  refereeId: string;
  role: CrewRole;
}

/** A scheduled or completed match with its active crew. */
export interface Fixture extends SlotMatch, Pick<Match, 'round'> {
  crew: Official[];
}

/** A draft whose slot is still open, which therefore counts as the referee's match. */
export interface OpenDraft extends Booking {
  season: number;
}

export type RefereeProfile = Pick<
  User,
  'id' | 'fullName' | 'active' | 'category' | 'duties' | 'homeLat' | 'homeLng' | 'excludedTeamIds'
>;

export interface RosterEntry {
  referee: RefereeProfile;
  seasonLoad: Load;
}

export function toRefereeProfile(user: User): RefereeProfile {
  const { id, fullName, active, category, duties, homeLat, homeLng, excludedTeamIds } = user;
  return { id, fullName, active, category, duties, homeLat, homeLng, excludedTeamIds };
}

/** Adds `matchCount` matches, by default one, per item of `roles` to a copy of `load`. */
export function addToLoad(
  roles: readonly { role: CrewRole; matchCount?: number }[],
  load: Load = createEmptyLoad(),
): Load {
  const sum = { ...load };
  for (const { role, matchCount = 1 } of roles) sum[getRoleGroup(role)] += matchCount;
  return sum;
}

export function addDraftsToRoster(
  roster: readonly RosterEntry[],
  drafts: readonly Official[],
): readonly RosterEntry[] {
  if (drafts.length === 0) return roster;
  const refereeIds = new Set(roster.map(({ referee }) => referee.id));
  const draftsByRefereeId = groupBy(
    drafts.filter(({ refereeId }) => refereeIds.has(refereeId)),
    ({ refereeId }) => refereeId,
  );
  return roster.map((entry) => {
    const ownDrafts = draftsByRefereeId[entry.referee.id];
    return ownDrafts ? { ...entry, seasonLoad: addToLoad(ownDrafts, entry.seasonLoad) } : entry;
  });
}

export function addDraftsToFixtures(
  fixtures: readonly Fixture[],
  drafts: readonly (Official & { matchId: string })[],
): Fixture[] {
  const matchIds = new Set(fixtures.map(({ id }) => id));
  const draftsByMatchId = groupBy(
    drafts.filter(({ matchId }) => matchIds.has(matchId)),
    ({ matchId }) => matchId,
  );
  return fixtures.map((fixture) => {
    const ownDrafts = draftsByMatchId[fixture.id];
    return ownDrafts ? { ...fixture, crew: [...fixture.crew, ...ownDrafts] } : fixture;
  });
}

/** Returns each team's matches, in the order of `fixtures`. */
export function groupFixturesByTeam(fixtures: readonly Fixture[]): Map<string, Fixture[]> {
  const fixturesByTeamId = new Map<string, Fixture[]>();
  for (const fixture of fixtures) {
    for (const teamId of [fixture.homeTeamId, fixture.awayTeamId]) {
      const teamFixtures = fixturesByTeamId.get(teamId) ?? [];
      teamFixtures.push(fixture);
      fixturesByTeamId.set(teamId, teamFixtures);
    }
  }
  return fixturesByTeamId;
}
