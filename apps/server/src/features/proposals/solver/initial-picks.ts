import { getRoleGroup } from '@centrespot/domain/fairness/role-groups';
import {
  findCheapestIndices,
  PickTally,
  type CrewPick,
  type Demand,
} from '@centrespot/domain/proposals/model';
import { groupBy, uniq } from 'es-toolkit/array';

const EXCHANGE_COUNT = 8;
const RESERVE_COUNT = 2;

/** Maps each of `refereeIndices` to that referee's lowest cost among `demands`. */
function findLowestCosts(
  demands: readonly Demand[],
  refereeIndices: readonly number[],
): Map<number, number> {
  return new Map(
    refereeIndices.map((index) => [
      index,
      demands.reduce((lowest, { costs }) => Math.min(lowest, costs[index] ?? Infinity), Infinity),
    ]),
  );
}

/**
 * Chooses the picks with which the program starts. `greedyPicks` use about the right referees, but
 * not in the right places. So each demand also gets those of them whom it suits best, whatever
 * their load, and the cheapest referees who are left.
 */
export function listInitialPicks(
  demands: readonly Demand[],
  greedyPicks: readonly CrewPick[],
): CrewPick[] {
  const tally = new PickTally();
  const pickedIndicesByDemand = new Map<Demand, number[]>();
  for (const pick of greedyPicks) {
    tally.addPick(pick);
    pickedIndicesByDemand.set(pick.demand, [
      ...(pickedIndicesByDemand.get(pick.demand) ?? []),
      pick.refereeIndex,
    ]);
  }
  const listPickedIndices = (demand: Demand): number[] => pickedIndicesByDemand.get(demand) ?? [];

  return Object.values(groupBy(demands, ({ slot }) => getRoleGroup(slot.role))).flatMap(
    (members) => {
      const lowestCosts = findLowestCosts(members, uniq(members.flatMap(listPickedIndices)));
      return members.flatMap((demand) => {
        const extraCosts = new Float64Array(demand.costs.length).fill(Infinity);
        lowestCosts.forEach((lowestCost, index) => {
          extraCosts[index] = (demand.costs[index] ?? Infinity) - lowestCost;
        });
        const indices = uniq([
          ...listPickedIndices(demand),
          ...findCheapestIndices(extraCosts, EXCHANGE_COUNT),
          ...findCheapestIndices(tally.getMarginalCosts(demand), RESERVE_COUNT),
        ]);
        return indices.map((refereeIndex) => ({ demand, refereeIndex }));
      });
    },
  );
}
