import type { CrewPick } from '@centrespot/domain/proposals/model';
import { uniqBy } from 'es-toolkit/array';
import { TOLERANCE, type CrewProgram } from './crew-program';
import { MIN_EMPTY_SLOT_COST } from './empty-slot-cost';
import type { Solution } from './linear-program';

/** The share of the fractional picks that one step rounds up. */
const BATCH_SHARE = 0.15;

/** Diving: fixes the largest fractional picks and solves again, until every pick is whole. */
export function roundSolution(crews: CrewProgram, relaxation: Solution): CrewPick[] {
  let solution = relaxation;
  for (;;) {
    const fractionalPicks = crews.listFractionalPicks(solution);
    if (fractionalPicks.length === 0) return crews.listWholePicks(solution);

    // Picks that share neither referee nor demand share no row, so the program stays feasible.
    const largestPicks = fractionalPicks.slice(0, Math.ceil(BATCH_SHARE * fractionalPicks.length));
    const batch = uniqBy(
      uniqBy(largestPicks, ({ refereeIndex }) => refereeIndex),
      ({ demand }) => demand,
    );
    const maxEmptyCost = crews.getEmptyCost(solution) + TOLERANCE * MIN_EMPTY_SLOT_COST;
    crews.setPicksFixed(batch, true);
    solution = crews.solveRelaxation();

    // With one match a day, slots and referees form a bipartite matching. Each fractional pick is
    // then part of some maximum matching, though not all of them of the same one.
    if (crews.getEmptyCost(solution) > maxEmptyCost) {
      crews.setPicksFixed(batch.slice(1), false);
      solution = crews.solveRelaxation();
    }
  }
}
