import { findCheapestIndices, PickTally, type CrewPick, type Demand } from './model';

/** Fills the demands in order, each with its cheapest referees: an assigner with a good picker. */
export function pickGreedily(demands: readonly Demand[]): CrewPick[] {
  const tally = new PickTally();
  return demands.flatMap((demand) => {
    const indices = findCheapestIndices(tally.getMarginalCosts(demand), demand.roles.length);
    const picks = indices.map((refereeIndex) => ({ demand, refereeIndex }));
    for (const pick of picks) tally.addPick(pick);
    return picks;
  });
}
