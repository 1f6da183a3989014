import { pickGreedily } from '@centrespot/domain/proposals/greedy';
import { getTotalCost, type CrewPick, type Demand } from '@centrespot/domain/proposals/model';
import { minBy } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import type { Highs } from 'highs';
import { CrewProgram, TOLERANCE } from './crew-program';
import { getEmptyCost, MIN_EMPTY_SLOT_COST } from './empty-slot-cost';
import { listInitialPicks } from './initial-picks';
import { LinearProgram, type Solution } from './linear-program';
import { findCheaperPicks } from './pricing';
import { roundSolution } from './rounding';

/** The search stops within this fraction of the cost, and within this cost per demand. */
const RELATIVE_GAP = 0.001;
const GAP_PER_DEMAND = 0.02;
const MIN_GAP = 1e-4;
const NEW_PICKS_PER_DEMAND = 3;
const MAX_STALLED_ITERATIONS = 3;
const MAX_SMALL_ROUND_DEMANDS = 150;
const SEARCH_PICKS_PER_DEMAND = 10;
const SEARCH_TIMEOUT_SECONDS = 2;

interface SolverResult {
  picks: CrewPick[];
  /** The LP bound: no solution that fills as many of each role as `picks` costs less. */
  lowerBound: number;
}

interface Relaxation {
  solution: Solution;
  /** A lower bound of the objective over all picks, those outside the program included. */
  bound: number;
  allowedGap: number;
}

/** A small round is searched to the end, which is quick, and one poor pick in it would show. */
function isSmallRound(demands: readonly Demand[]): boolean {
  return demands.length <= MAX_SMALL_ROUND_DEMANDS;
}

/** Column generation: adds the picks that the duals favour until they can save next to nothing. */
function optimizeRelaxation(
  crews: CrewProgram,
  reportProgress?: (progress: number) => void,
): Relaxation {
  const objectives: number[] = [];
  for (;;) {
    const solution = crews.solveRelaxation();
    const { picks, maxSaving } = findCheaperPicks(
      crews,
      solution,
      NEW_PICKS_PER_DEMAND,
      -TOLERANCE,
    );
    const pickCost = solution.objective - crews.getEmptyCost(solution);
    const allowedGap = clamp(
      RELATIVE_GAP * pickCost,
      MIN_GAP,
      GAP_PER_DEMAND * crews.demands.length,
    );

    // Among thousands of interchangeable referees, the optimum is found long before it is proved.
    const recentSaving = (objectives.at(-MAX_STALLED_ITERATIONS) ?? Infinity) - solution.objective;
    const hasStalled =
      !isSmallRound(crews.demands) &&
      recentSaving < MIN_GAP &&
      maxSaving < MIN_EMPTY_SLOT_COST / 100;
    if (maxSaving <= allowedGap || hasStalled) {
      return { solution, bound: solution.objective - maxSaving, allowedGap };
    }

    crews.addPicks(picks);
    objectives.push(solution.objective);
    // The number of iterations is not known in advance; it is usually between 2 and 8.
    reportProgress?.(1 - 0.6 ** objectives.length);
  }
}

/** Fills as many slots of `demands` as possible, at the lowest cost. Progress is from 0 to 1. */
export function solveDemands(
  highs: Highs,
  demands: readonly Demand[],
  reportProgress?: (progress: number) => void,
): SolverResult {
  const greedyPicks = pickGreedily(demands);
  if (greedyPicks.length === 0) return { picks: [], lowerBound: 0 };
  const getObjective = (picks: readonly CrewPick[]): number =>
    getTotalCost(picks) + getEmptyCost(demands, picks);

  const program = new LinearProgram(highs);
  try {
    const crews = new CrewProgram(program, demands);
    crews.addPicks(listInitialPicks(demands, greedyPicks));
    const { solution, bound, allowedGap } = optimizeRelaxation(crews, reportProgress);

    const roundedPicks = roundSolution(crews, solution);
    const results = [roundedPicks, greedyPicks];
    const gap = getObjective(roundedPicks) - bound;
    if (gap > 2 * allowedGap && isSmallRound(demands)) {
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
