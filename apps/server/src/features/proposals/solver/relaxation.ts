import { clamp } from 'es-toolkit/math';
import { TOLERANCE, type CrewProgram } from './crew-program';
import { MIN_EMPTY_SLOT_COST } from './empty-slot-cost';
import type { Solution } from './linear-program';
import { findCheaperPicks } from './pricing';

/** A saving is negligible below this fraction of the cost and below this cost per demand. */
const RELATIVE_GAP = 0.001;
const GAP_PER_DEMAND = 0.02;
const MIN_GAP = 1e-4;
const NEW_PICKS_PER_DEMAND = 6;
const STALL_ITERATION_COUNT = 2;

export interface RelaxationOptions {
  /** Continues until the optimum is proved, which in a large round is long after it is found. */
  provesOptimum: boolean;
  /** Receives values from 0 to 1. */
  reportProgress?: (progress: number) => void;
}

interface Relaxation {
  solution: Solution;
  /** A lower bound of the objective over all picks, those outside the program included. */
  bound: number;
  allowedGap: number;
}

/** Column generation: adds the picks that the duals favour until their saving is negligible. */
export function optimizeRelaxation(
  crews: CrewProgram,
  initialObjective: number,
  { provesOptimum, reportProgress }: RelaxationOptions,
): Relaxation {
  const objectives = [initialObjective];
  for (;;) {
    const solution = crews.solveRelaxation();
    const { picks, maxSaving } = findCheaperPicks(
      crews,
      solution,
      NEW_PICKS_PER_DEMAND,
      -TOLERANCE,
    );
    const emptyCost = crews.getEmptyCost(solution);
    const maxGap = GAP_PER_DEMAND * crews.demands.length;
    const allowedGap = clamp(RELATIVE_GAP * (solution.objective - emptyCost), MIN_GAP, maxGap);

    const recentSaving = (objectives.at(-STALL_ITERATION_COUNT) ?? Infinity) - solution.objective;
    const canFillMore = Math.min(emptyCost, maxSaving) > MIN_EMPTY_SLOT_COST / 100;
    const hasStalled = recentSaving <= allowedGap && !canFillMore;
    if (maxSaving <= allowedGap || (hasStalled && !provesOptimum)) {
      return { solution, bound: solution.objective - maxSaving, allowedGap };
    }

    crews.addPicks(picks);
    // The number of iterations is not known in advance; it is usually between 2 and 8.
    reportProgress?.(1 - 0.6 ** objectives.length);
    objectives.push(solution.objective);
  }
}
