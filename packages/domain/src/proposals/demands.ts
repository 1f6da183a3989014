import { groupBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import type { CrewRole } from '../assignments/types';
import { requireFirst } from '../common/errors';
import { buildSlot } from '../eligibility/judge';
import { getSchedule } from '../eligibility/schedules';
import { getTeamCost, listLoadCosts } from '../fairness/costs';
import { getRoleGroup, ROLE_GROUPS, type RoleGroup } from '../fairness/role-groups';
import { groupFixturesByTeam } from '../fairness/season';
import { summarizeMatchHistories } from '../fairness/team-history';
import { estimateTrips, getMeanDistanceKm, getTravelCost } from '../fairness/travel';
import { linkDemands } from './demand-groups';
import { createExclusionFinder } from './exclusion';
import type { ProposalInput, ProposalMatch } from './input';
import type { Demand } from './model';

function groupInterchangeableRoles({ openRoles, minimumCategories }: ProposalMatch): CrewRole[][] {
  return Object.values(
    groupBy(openRoles, (role) => `${getRoleGroup(role)}:${minimumCategories[role] ?? ''}`),
  );
}

/**
 * Makes the cheapest pick of each role group free. The load that everyone has alike would otherwise
 * inflate the objective, and with it any tolerance that is relative to the objective.
 */
function subtractCommonCosts(demands: readonly Demand[]): void {
  for (const roleGroup of ROLE_GROUPS) {
    const members = demands.filter(({ slot }) => getRoleGroup(slot.role) === roleGroup);
    let lowestCost = Number.MAX_VALUE;
    for (const { costs } of members) {
      for (const cost of costs) lowestCost = Math.min(lowestCost, cost);
    }
    for (const { costs } of members) {
      for (let index = 0; index < costs.length; index += 1)
        costs[index] = (costs[index] ?? Infinity) - lowestCost;
    }
  }
}

/** States the appointment of a round as an optimisation problem, in kick-off and role order. */
export function buildDemands(input: ProposalInput): Demand[] {
  const findExclusion = createExclusionFinder(input);
  const getLoadCosts = memoize((roleGroup: RoleGroup) => listLoadCosts(input.roster, roleGroup));
  const fixturesByTeamId = groupFixturesByTeam(input.fixtures);
  const members = input.roster.map(({ referee }, index) => ({
    referee,
    index,
    schedule: getSchedule(input.schedules, referee.id),
  }));
  const referees = input.roster.map(({ referee }) => referee);
  const trips = input.matches.map((match) => ({
    match,
    ...estimateTrips(referees, match.stadium),
  }));
  const averageTripKm = getMeanDistanceKm(trips.map(({ meanKm }) => meanKm || null));

  const demands = trips.flatMap(({ match, tripsKm }) => {
    const histories = summarizeMatchHistories(fixturesByTeamId, match);
    return groupInterchangeableRoles(match).map((roles): Demand => {
      const slot = buildSlot(match, requireFirst(roles), match);
      const roleGroup = getRoleGroup(slot.role);
      const loadCosts = getLoadCosts(roleGroup);
      const costs = new Float32Array(members.length).fill(Infinity);
      for (const { referee, index, schedule } of members) {
        if (findExclusion(referee, schedule, slot, match.declinedIds) !== null) continue;
        costs[index] =
          (loadCosts[index] ?? 0) +
          getTeamCost(histories.home.get(referee.id), roleGroup) +
          getTeamCost(histories.away.get(referee.id), roleGroup) +
          getTravelCost(tripsKm[index] ?? 0, averageTripKm);
      }
      return { match, roles, slot, costs, groups: [] };
    });
  });
  subtractCommonCosts(demands);
  linkDemands(demands, input);
  return demands;
}
