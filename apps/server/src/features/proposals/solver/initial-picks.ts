import { getRoleGroup, ROLE_GROUPS } from '@centrespot/domain/fairness/role-groups';
import { PickTally, type CrewPick, type Demand } from '@centrespot/domain/proposals/model';
import { uniq, uniqBy } from 'es-toolkit/array';
import { PickQuota } from './pick-quota';

const EXCHANGE_COUNT = 4;
const RESERVE_COUNT = 1;

/** Pairs each demand with the `refereeIndices` whose cost is least above their own minimum. */
function listExchanges(demands: readonly Demand[], refereeIndices: readonly number[]): CrewPick[] {
  const refereeCount = demands[0]?.costs.length ?? 0;
  const lowestCosts = new Float64Array(refereeCount).fill(Infinity);
  for (const { costs } of demands) {
    for (const index of refereeIndices) {
      lowestCosts[index] = Math.min(lowestCosts[index] ?? Infinity, costs[index] ?? Infinity);
    }
  }

  const quota = new PickQuota(EXCHANGE_COUNT, demands.length / refereeIndices.length);
  const extraCosts = new Float64Array(refereeCount).fill(Infinity);
  return demands.flatMap((demand) => {
    for (const index of refereeIndices) {
      extraCosts[index] = (demand.costs[index] ?? Infinity) - (lowestCosts[index] ?? 0);
    }
    return quota.selectRefereeIndices(extraCosts).map((refereeIndex) => ({ demand, refereeIndex }));
  });
}

/**
 * Chooses the picks with which the program starts. `greedyPicks` use about the right referees, but
 * not for the right matches. So each demand also gets some of them in exchange, and the cheapest
 * referee who is left in reserve.
 */
export function listInitialPicks(
  demands: readonly Demand[],
  greedyPicks: readonly CrewPick[],
): CrewPick[] {
  const exchanges = ROLE_GROUPS.flatMap((roleGroup) => {
    const isMember = ({ slot }: Demand): boolean => getRoleGroup(slot.role) === roleGroup;
    const picks = greedyPicks.filter(({ demand }) => isMember(demand));
    return listExchanges(
      demands.filter(isMember),
      uniq(picks.map(({ refereeIndex }) => refereeIndex)),
    );
  });
  const tally = new PickTally();
  for (const pick of greedyPicks) tally.addPick(pick);
  const reserves = demands.flatMap((demand) => tally.findCheapestPicks(demand, RESERVE_COUNT));
  return uniqBy(
    [...greedyPicks, ...exchanges, ...reserves],
    ({ demand, refereeIndex }) => `${demand.match.id}:${demand.slot.role}:${refereeIndex}`,
  );
}
