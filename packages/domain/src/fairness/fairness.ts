import { mean } from 'es-toolkit/math';
import type { Competition, Team } from '../catalog/types';
import { getRequiredDuty, meetsCategory } from '../eligibility/judge';
import { addToLoad, groupFixturesByTeam, type Fixture, type RefereeProfile } from './season';
import { createEmptyLoad, getRoleGroup, ROLE_GROUPS, sumLoad, type RoleGroup } from './role-groups';
import type { Fairness, LoadSpread, RefereeFairness } from './types';

type Requirements = Pick<Competition, 'roles' | 'minimumCategories'>;
type Tally = Pick<RefereeFairness, 'load' | 'loadByTeamId'>;

function createTally(): Tally {
  return { load: createEmptyLoad(), loadByTeamId: {} };
}

function tallyReferees(fixtures: readonly Fixture[]): Map<string, Tally> {
  const tallyByRefereeId = new Map<string, Tally>();
  for (const { homeTeamId, awayTeamId, crew } of fixtures) {
    for (const official of crew) {
      const tally = tallyByRefereeId.get(official.refereeId) ?? createTally();
      tally.load = addToLoad([official], tally.load);
      for (const teamId of [homeTeamId, awayTeamId]) {
        tally.loadByTeamId[teamId] = addToLoad([official], tally.loadByTeamId[teamId]);
      }
      tallyByRefereeId.set(official.refereeId, tally);
    }
  }
  return tallyByRefereeId;
}

function qualifiesFor(
  referee: RefereeProfile,
  roleGroup: RoleGroup,
  requirements: Requirements,
): boolean {
  return requirements.roles.some((role) => {
    const minimumCategory = requirements.minimumCategories[role];
    return (
      referee.active &&
      getRoleGroup(role) === roleGroup &&
      referee.duties.includes(getRequiredDuty(role)) &&
      (!minimumCategory || meetsCategory(referee.category, minimumCategory))
    );
  });
}

/** Counts the pairs of a team's successive matches that share an official in `roleGroup`. */
function countConsecutiveMatches(fixtures: readonly Fixture[], roleGroup: RoleGroup): number {
  const listRefereeIds = ({ crew }: Fixture): string[] =>
    crew.filter(({ role }) => getRoleGroup(role) === roleGroup).map(({ refereeId }) => refereeId);
  let pairCount = 0;
  for (const teamFixtures of groupFixturesByTeam(fixtures).values()) {
    let previousIds: string[] = [];
    for (const refereeIds of teamFixtures.map(listRefereeIds)) {
      if (refereeIds.some((id) => previousIds.includes(id))) pairCount += 1;
      previousIds = refereeIds;
    }
  }
  return pairCount;
}

function findMaximum(values: readonly number[]): number {
  return values.reduce((maximum, value) => Math.max(maximum, value), 0);
}

function measureSpread(
  roleGroup: RoleGroup,
  referees: readonly RefereeFairness[],
  fixtures: readonly Fixture[],
): LoadSpread {
  const matchCounts = referees.map(({ load }) => load[roleGroup]);
  const teamLoads = referees.flatMap(({ loadByTeamId }) => Object.values(loadByTeamId));
  const meanCount = mean(matchCounts);
  return {
    roleGroup,
    refereeCount: referees.length,
    min: matchCounts.reduce((minimum, count) => Math.min(minimum, count)),
    max: findMaximum(matchCounts),
    mean: meanCount,
    standardDeviation: Math.sqrt(mean(matchCounts.map((count) => (count - meanCount) ** 2))),
    maxTeamCount: findMaximum(teamLoads.map((load) => load[roleGroup])),
    consecutiveCount: countConsecutiveMatches(fixtures, roleGroup),
  };
}

/** `fixtures` must be in kick-off order. Equal loads keep the order of `profiles`. */
export function measureFairness(
  fixtures: readonly Fixture[],
  requirements: Requirements,
  profiles: readonly RefereeProfile[],
  teams: readonly Pick<Team, 'id' | 'name' | 'shortName'>[],
): Fairness {
  const tallyByRefereeId = tallyReferees(fixtures);
  const referees = profiles
    .map((profile): RefereeFairness => {
      const { id, fullName, category, active } = profile;
      const tally = tallyByRefereeId.get(id) ?? createTally();
      const roleGroups = ROLE_GROUPS.filter(
        (roleGroup) => tally.load[roleGroup] > 0 || qualifiesFor(profile, roleGroup, requirements),
      );
      return { id, fullName, category, active, roleGroups, ...tally };
    })
    .filter(({ roleGroups }) => roleGroups.length > 0)
    .sort((first, second) => sumLoad(second.load) - sumLoad(first.load));

  return {
    matchCount: fixtures.length,
    teams: teams
      .map(({ id, name, shortName }) => ({ id, name, shortName }))
      .sort((first, second) => first.name.localeCompare(second.name)),
    referees,
    spreads: ROLE_GROUPS.flatMap((roleGroup) => {
      const members = referees.filter(({ roleGroups }) => roleGroups.includes(roleGroup));
      return members.length === 0 ? [] : measureSpread(roleGroup, members, fixtures);
    }),
  };
}
