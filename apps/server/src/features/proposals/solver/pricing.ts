import { findCheapestIndices, type CrewPick } from '@centrespot/domain/proposals/model';
import { sumBy } from 'es-toolkit/math';
import type { CrewProgram } from './crew-program';
import type { Solution } from './linear-program';

interface PricingResult {
  picks: CrewPick[];
  /** The most that all picks outside the program together could take off the objective. */
  maxSaving: number;
}

/**
 * Finds up to `countPerDemand` picks outside the program with a reduced cost below `limit`.
 * Every demand favours the same few underpriced referees, who can take only a few matches, so a
 * referee gets at most twice an even share of the new picks.
 */
export function findCheaperPicks(
  crews: CrewProgram,
  solution: Solution,
  countPerDemand: number,
  limit: number,
): PricingResult {
  const getReducedCosts = crews.createReducedCostFunction(solution);
  const result: PricingResult = { picks: [], maxSaving: 0 };
  const pickCounts = new Map<number, number>();
  const exhaustedIndices: number[] = [];

  for (const demand of crews.demands) {
    const costs = getReducedCosts(demand);
    const bestIndices = findCheapestIndices(costs, demand.roles.length, limit);
    if (bestIndices.length === 0) continue;
    result.maxSaving -= sumBy(bestIndices, (index) => Math.min(0, costs[index] ?? 0));

    const maxPickCount = (2 * countPerDemand * crews.demands.length) / costs.length;
    for (const index of exhaustedIndices) costs[index] = Infinity;
    for (const refereeIndex of findCheapestIndices(costs, countPerDemand, limit)) {
      const pickCount = (pickCounts.get(refereeIndex) ?? 0) + 1;
      pickCounts.set(refereeIndex, pickCount);
      if (pickCount >= maxPickCount) exhaustedIndices.push(refereeIndex);
      result.picks.push({ demand, refereeIndex });
    }
  }
  return result;
}
