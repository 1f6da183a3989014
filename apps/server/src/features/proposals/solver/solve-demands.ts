import { pickGreedily } from '@centrespot/domain/proposals/greedy';
import { getTotalCost, type CrewPick, type Demand } from '@centrespot/domain/proposals/model';
import { minBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Highs } from 'highs';
import { CrewProgram } from './crew-program';
import { getEmptyCost } from './empty-slot-cost';
import { listInitialPicks } from './initial-picks';
import { LinearProgram } from './linear-program';
import { findCheaperPicks } from './pricing';
import { optimizeRelaxation, type RelaxationOptions } from './relaxation';
import { roundSolution } from './rounding';

/** Up to this size, an exact search is fast, and one suboptimal pick is a large relative error. */
const MAX_SMALL_ROUND_DEMANDS = 150;
const SHORTAGE_FILLED_SHARE = 0.95;
const SEARCH_PICKS_PER_DEMAND = 10;
const SEARCH_TIMEOUT_SECONDS = 2;

interface SolverResult {
  picks: CrewPick[];
  /** The LP bound: no solution that fills as many of each role as `picks` costs less. */
  lowerBound: number;
}

/** Fills as many slots of `demands` as possible, at the lowest cost. */
export function solveDemands(
  highs: Highs,
  demands: readonly Demand[],
  options: Partial<RelaxationOptions> = {},
): SolverResult {
  const isSmallRound = demands.length <= MAX_SMALL_ROUND_DEMANDS;
  const greedyPicks = pickGreedily(demands);
  if (greedyPicks.length === 0) return { picks: [], lowerBound: 0 };
  const getObjective = (picks: readonly CrewPick[]): number =>
    getTotalCost(picks) + getEmptyCost(demands, picks);
  const greedyObjective = getObjective(greedyPicks);

  // Measured: the primal method is four times as fast in a shortage, and half as fast otherwise.
  const filledShare = greedyPicks.length / sumBy(demands, ({ roles }) => roles.length);
  const program = new LinearProgram(highs, filledShare < SHORTAGE_FILLED_SHARE ? 'primal' : 'dual');
  try {
    const crews = new CrewProgram(program, demands);
    crews.addPicks(listInitialPicks(demands, greedyPicks));
    const { solution, bound, allowedGap } = optimizeRelaxation(crews, greedyObjective, {
      provesOptimum: isSmallRound,
      ...options,
    });

    const isGreedyOptimal = greedyObjective - solution.objective <= allowedGap / 10;
    const roundedPicks = isGreedyOptimal ? greedyPicks : roundSolution(crews, solution);
    const results = [roundedPicks, greedyPicks];
    const gap = getObjective(roundedPicks) - bound;
    if (gap > 2 * allowedGap && isSmallRound) {
      // Only a pick whose reduced cost is below `gap` can be part of a better solution.
      crews.addPicks(findCheaperPicks(crews, solution, SEARCH_PICKS_PER_DEMAND, gap).picks);
      results.push(
        crews.searchWholePicks({ absoluteGap: allowedGap, timeoutSeconds: SEARCH_TIMEOUT_SECONDS }),
      );
    }
    const picks = minBy(results, getObjective) ?? greedyPicks;
    return { picks, lowerBound: bound - getEmptyCost(demands, picks) };
  } finally {
    program.dispose();
  }
}
