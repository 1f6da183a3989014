import type { Stadium } from '../catalog/types';
import { HOUR_MS } from '../common/time';
import { EMPTY_SCHEDULE, findEligibilityProblems, type Slot } from '../eligibility/judge';
import { createLoadCostFunction, getTeamCost } from '../fairness/costs';
import { getRoleGroup } from '../fairness/role-groups';
import type { RosterEntry } from '../fairness/season';
import type { MatchHistories } from '../fairness/team-history';
import { estimateTrips, getTravelCost } from '../fairness/travel';

/** From Friday evening to Monday evening, so that any two matches of a weekend are nearby. */
export const NEARBY_WINDOW_MS = 72 * HOUR_MS;

/**
 * Orders `roster` by the cost of taking `slot`, keeping its order among equals. Those whom no
 * schedule could make eligible come last. Schedules are left out, so that the caller needs to read
 * them only for the head of the ranking.
 */
export function rankRoster(
  roster: readonly RosterEntry[],
  slot: Slot,
  histories: MatchHistories,
  stadium: Pick<Stadium, 'lat' | 'lng'>,
): RosterEntry[] {
  const roleGroup = getRoleGroup(slot.role);
  const getLoadCost = createLoadCostFunction(roster);
  const { tripsKm, meanKm } = estimateTrips(
    roster.map(({ referee }) => referee),
    stadium,
  );

  const scoredEntries = roster.map((entry, index) => {
    const { referee } = entry;
    const isQualified =
      referee.active && findEligibilityProblems(referee, EMPTY_SCHEDULE, slot).length === 0;
    const cost =
      getLoadCost(entry, roleGroup) +
      getTeamCost(histories.home.get(referee.id), roleGroup) +
      getTeamCost(histories.away.get(referee.id), roleGroup) +
      getTravelCost(tripsKm[index] ?? 0, meanKm);
    return { entry, tier: isQualified ? 0 : 1, cost };
  });
  return scoredEntries
    .sort((first, second) => first.tier - second.tier || first.cost - second.cost)
    .map(({ entry }) => entry);
}
