import { sumBy } from 'es-toolkit/math';
import type { CrewRole } from '../assignments/types';
import type { Slot } from '../eligibility/judge';
import type { ProposalMatch } from './input';

/**
 * Demands of which one referee should take few, such as those of one day or of one team. Every
 * rule and cost that links two picks is such a group.
 */
export interface DemandGroup {
  /** The most picks that one referee can have in the group. */
  maxPickCount: number;
  /** The extra cost of a referee's next pick after `pickCount` ≥ 1 others. It never decreases. */
  getSurcharge(pickCount: number, refereeIndex: number): number;
}

/** The open roles of one match that are interchangeable: one role, or both assistants. */
export interface Demand {
  match: ProposalMatch;
  roles: CrewRole[];
  slot: Slot;
  /** By roster index, the cost of a referee's only pick. `Infinity` rules the referee out. */
  costs: Float32Array;
  groups: DemandGroup[];
}

export interface CrewPick {
  demand: Demand;
  refereeIndex: number;
}

function getNextSurcharge(group: DemandGroup, pickCount: number, refereeIndex: number): number {
  if (pickCount === 0) return 0;
  return pickCount < group.maxPickCount ? group.getSurcharge(pickCount, refereeIndex) : Infinity;
}

/** Tracks the picks made so far, on which the cost of the next one depends. */
export class PickTally {
  private readonly countsByGroup = new Map<DemandGroup, Map<number, number>>();
  private costBuffer: Float64Array | undefined;

  getMarginalCost({ demand, refereeIndex }: CrewPick): number {
    const surcharge = sumBy(demand.groups, (group) =>
      getNextSurcharge(group, this.countsByGroup.get(group)?.get(refereeIndex) ?? 0, refereeIndex),
    );
    return (demand.costs[refereeIndex] ?? Infinity) + surcharge;
  }

  /** Returns the `count` allowed picks for `demand` with the lowest marginal costs. */
  findCheapestPicks(demand: Demand, count: number): CrewPick[] {
    const costs = (this.costBuffer ??= new Float64Array(demand.costs.length));
    costs.set(demand.costs);
    for (const group of demand.groups) {
      this.countsByGroup.get(group)?.forEach((pickCount, index) => {
        costs[index] = (costs[index] ?? Infinity) + getNextSurcharge(group, pickCount, index);
      });
    }
    return findCheapestIndices(costs, count).map((refereeIndex) => ({ demand, refereeIndex }));
  }

  addPick({ demand, refereeIndex }: CrewPick): void {
    for (const group of demand.groups) {
      const counts = this.countsByGroup.get(group) ?? new Map<number, number>();
      counts.set(refereeIndex, (counts.get(refereeIndex) ?? 0) + 1);
      this.countsByGroup.set(group, counts);
    }
  }
}

/** The objective. It is `Infinity` if `picks` break a hard rule. */
export function getTotalCost(picks: readonly CrewPick[]): number {
  const tally = new PickTally();
  return sumBy(picks, (pick) => {
    const cost = tally.getMarginalCost(pick);
    tally.addPick(pick);
    return cost;
  });
}

interface IndexedCost {
  index: number;
  cost: number;
}

/** Inside the loop of `findCheapestIndices`, this closure would make every iteration allocate. */
function insertInCostOrder(entries: IndexedCost[], entry: IndexedCost): void {
  entries.splice(entries.findLastIndex(({ cost }) => cost <= entry.cost) + 1, 0, entry);
}

/** Returns the indices of the `count` lowest `costs` that are below `limit`, lowest first. */
export function findCheapestIndices(
  costs: Float64Array,
  count: number,
  limit = Infinity,
): number[] {
  const cheapest: IndexedCost[] = [];
  let threshold = limit;
  for (let index = 0; index < costs.length; index += 1) {
    const cost = costs[index] ?? Infinity;
    if (cost >= threshold) continue;
    insertInCostOrder(cheapest, { index, cost });
    cheapest.splice(count);
    threshold = cheapest[count - 1]?.cost ?? limit;
  }
  return cheapest.map(({ index }) => index);
}
