import { memoize } from 'es-toolkit/function';
import { getExtraMatchCost, getTeamCost, listLoadCosts } from './costs';
import { getRoleGroup, type RoleGroup } from './role-groups';
import type { Official, RosterEntry } from './season';
import type { MatchHistories } from './team-history';
import { getTravelCost } from './travel';

interface CostRequest {
  roleGroup: RoleGroup;
  histories: MatchHistories;
  /** By roster index. */
  tripsKm: Float32Array;
  averageTripKm: number;
  /** Matches that the roster's loads do not include. */
  drafts?: readonly Official[];
}

/** Computes the cost of a slot for a whole roster, for the picker and the proposal alike. */
export class RosterCosts {
  private readonly indexByRefereeId: Map<string, number>;
  private readonly getLoadCosts = memoize((roleGroup: RoleGroup) =>
    listLoadCosts(this.roster, roleGroup),
  );

  constructor(private readonly roster: readonly RosterEntry[]) {
    this.indexByRefereeId = new Map(roster.map(({ referee }, index) => [referee.id, index]));
  }

  /** Returns the costs by roster index. */
  computeCosts({
    roleGroup,
    histories,
    tripsKm,
    averageTripKm,
    drafts = [],
  }: CostRequest): Float64Array {
    const costs = this.getLoadCosts(roleGroup).slice();
    for (let index = 0; index < costs.length; index += 1) {
      costs[index] = (costs[index] ?? 0) + getTravelCost(tripsKm[index] ?? 0, averageTripKm);
    }
    const addCost = (refereeId: string, cost: number): void => {
      const index = this.indexByRefereeId.get(refereeId);
      if (index !== undefined) costs[index] = (costs[index] ?? 0) + cost;
    };
    for (const [refereeId, history] of [...histories.home, ...histories.away]) {
      addCost(refereeId, getTeamCost(history, roleGroup));
    }
    for (const { refereeId, role } of drafts)
      addCost(refereeId, getExtraMatchCost(getRoleGroup(role), roleGroup));
    return costs;
  }
}
