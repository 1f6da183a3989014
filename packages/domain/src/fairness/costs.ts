import { getRequired } from '../common/lookup';
import { sumLoad, type RoleGroup } from './role-groups';
import type { RosterEntry } from './season';
import type { TeamHistory } from './team-history';

// The cost of giving a referee a slot, which orders the picker and which a proposal minimises.
// The unit is one trip of average length, so the weights hold for a county as for a continent.

/** Per match that the referee already has in the same role group. */
export const ROLE_LOAD_WEIGHT = 24;
/** Per match that the referee already has in any role. */
export const TOTAL_LOAD_WEIGHT = 3;
/** Per adjacent match of a team that the referee has in the same role group. */
export const CONSECUTIVE_ROLE_WEIGHT = 200;
/** Per adjacent match of a team that the referee has in any role. */
export const CONSECUTIVE_WEIGHT = 100;

/** The cost of one more match with a team that the referee has `matchCount` times in the role. */
export function getRepeatCost(matchCount: number): number {
  return matchCount ** 3;
}

export function getTeamCost(history: TeamHistory | undefined, roleGroup: RoleGroup): number {
  if (!history) return 0;
  return (
    getRepeatCost(history.load[roleGroup]) +
    CONSECUTIVE_ROLE_WEIGHT * history.adjacentLoad[roleGroup] +
    CONSECUTIVE_WEIGHT * sumLoad(history.adjacentLoad)
  );
}

function getPeerKey({ referee: { duties } }: RosterEntry): string | undefined {
  return duties.length > 1 ? 'both' : duties[0];
}

/**
 * Returns the load cost of one more match for an entry of `roster`. Total load is measured from the
 * mean of those with the same duties, because someone with both duties has a share in each.
 */
export function createLoadCostFunction(
  roster: readonly RosterEntry[],
): (entry: RosterEntry, roleGroup: RoleGroup) => number {
  const totalsByPeerKey = new Map<
    string | undefined,
    { matchCount: number; refereeCount: number }
  >();
  for (const entry of roster) {
    const totals = totalsByPeerKey.get(getPeerKey(entry)) ?? { matchCount: 0, refereeCount: 0 };
    totals.matchCount += sumLoad(entry.seasonLoad);
    totals.refereeCount += 1;
    totalsByPeerKey.set(getPeerKey(entry), totals);
  }
  return (entry, roleGroup) => {
    const { matchCount, refereeCount } = getRequired(totalsByPeerKey, getPeerKey(entry));
    const totalExcess = sumLoad(entry.seasonLoad) - matchCount / refereeCount;
    return ROLE_LOAD_WEIGHT * entry.seasonLoad[roleGroup] + TOTAL_LOAD_WEIGHT * totalExcess;
  };
}
