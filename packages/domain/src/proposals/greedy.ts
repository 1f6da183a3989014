import { PickTally, type CrewPick, type Demand } from './model';

/** Fills the demands in order, each with its cheapest referees: an assigner with a good picker. */
export function pickGreedily(demands: readonly Demand[]): CrewPick[] {
  const tally = new PickTally();
  return demands.flatMap((demand) => {
    const picks = tally.findCheapestPicks(demand, demand.roles.length);
    for (const pick of picks) tally.addPick(pick);
    return picks;
  });
}
