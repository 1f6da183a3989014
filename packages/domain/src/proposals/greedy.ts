import { PickTally, type CrewPick, type Demand } from './model';

/** Fills the demands in order, each with its cheapest referees. It is the solver's baseline. */
export function pickGreedily(demands: readonly Demand[]): CrewPick[] {
  const tally = new PickTally();
  return demands.flatMap((demand) => {
    const picks = tally.findCheapestPicks(demand, demand.roles.length);
    for (const pick of picks) tally.addPick(pick);
    return picks;
  });
}
