import { findCheapestIndices, type CrewPick } from '@centrespot/domain/proposals/model';
import { sumBy } from 'es-toolkit/math';
import type { CrewProgram } from './crew-program';
import type { Solution } from './linear-program';
import { PickQuota } from './pick-quota';

interface PricingResult {
  picks: CrewPick[];
  /** The most that all picks outside the program together could take off the objective. */
  maxSaving: number;
}

/** Finds up to `countPerDemand` picks outside the program with a reduced cost below `limit`. */
export function findCheaperPicks(
  crews: CrewProgram,
  solution: Solution,
  countPerDemand: number,
  limit: number,
): PricingResult {
  const getReducedCosts = crews.createReducedCostFunction(solution);
  const quota = new PickQuota(countPerDemand, crews.demands.length / crews.refereeCount);
  const result: PricingResult = { picks: [], maxSaving: 0 };
  for (const demand of crews.demands) {
    const costs = getReducedCosts(demand);
    const bestIndices = findCheapestIndices(costs, demand.roles.length, limit);
    if (bestIndices.length === 0) continue;
    result.maxSaving -= sumBy(bestIndices, (index) => Math.min(0, costs[index] ?? 0));
    for (const refereeIndex of quota.selectRefereeIndices(costs, limit)) {
      result.picks.push({ demand, refereeIndex });
    }
  }
  return result;
}
