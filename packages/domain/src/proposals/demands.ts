import { groupBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import type { CrewRole } from '../assignments/types';
import { requireFirst } from '../common/errors';
import { buildSlot, EMPTY_SCHEDULE, type Slot } from '../eligibility/judge';
import { getSchedule } from '../eligibility/schedules';
import { getRoleGroup, ROLE_GROUPS } from '../fairness/role-groups';
import { RosterCosts } from '../fairness/roster-costs';
import { groupFixturesByTeam } from '../fairness/season';
import { summarizeMatchHistories } from '../fairness/team-history';
import { estimateTrips, getMeanDistanceKm } from '../fairness/travel';
import { linkDemands } from './demand-groups';
import { ExclusionRules } from './exclusion';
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
      for (let index = 0; index < costs.length; index += 1)
        lowestCost = Math.min(lowestCost, costs[index] ?? Infinity);
    }
    for (const { costs } of members) {
      for (let index = 0; index < costs.length; index += 1)
        costs[index] = (costs[index] ?? Infinity) - lowestCost;
    }
  }
}

/** States the appointment of a round as an optimisation problem, in kick-off and role order. */
export function buildDemands(input: ProposalInput): Demand[] {
  const rules = new ExclusionRules(input);
  const rosterCosts = new RosterCosts(input.roster);
  const fixturesByTeamId = groupFixturesByTeam(input.fixtures);
  const members = input.roster.map(({ referee }, index) => ({
    referee,
    index,
    schedule: getSchedule(input.schedules, referee.id),
  }));
  const listFreeMembers = memoize(
    (slot: Slot) => members.filter(({ schedule }) => rules.isScheduleFree(schedule, slot)),
    { getCacheKey: ({ match }) => match.kickoffAt },
  );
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
      const allCosts = rosterCosts.computeCosts({ roleGroup, histories, tripsKm, averageTripKm });
      const costs = new Float32Array(members.length).fill(Infinity);
      for (const { referee, index } of listFreeMembers(slot)) {
        const exclusion = rules.findExclusion(referee, EMPTY_SCHEDULE, slot, match.declinedIds);
        if (exclusion === null) costs[index] = allCosts[index] ?? Infinity;
      }
      return { match, roles, slot, costs, groups: [] };
    });
  });
  subtractCommonCosts(demands);
  linkDemands(demands, input);
  return demands;
}
