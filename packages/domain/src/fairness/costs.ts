import { groupBy } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';
import { mapValues } from 'es-toolkit/object';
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
/** Per match with a team that the referee has in another role group. */
const OTHER_ROLE_REPEAT_WEIGHT = 0.1;

/** The cost of one more match with a team that the referee has `matchCount` times in the role. */
export function getRepeatCost(matchCount: number): number {
  return matchCount ** 3;
}

export function getTeamCost(history: TeamHistory, roleGroup: RoleGroup): number {
  return (
    getRepeatCost(history.load[roleGroup]) +
    OTHER_ROLE_REPEAT_WEIGHT * (sumLoad(history.load) - history.load[roleGroup]) +
    CONSECUTIVE_ROLE_WEIGHT * history.adjacentLoad[roleGroup] +
    CONSECUTIVE_WEIGHT * sumLoad(history.adjacentLoad)
  );
}

/** How much one more match in `heldRoleGroup` raises the load cost of a pick in `roleGroup`. */
export function getExtraMatchCost(heldRoleGroup: RoleGroup, roleGroup: RoleGroup): number {
  return TOTAL_LOAD_WEIGHT + (heldRoleGroup === roleGroup ? ROLE_LOAD_WEIGHT : 0);
}

function getDutyKey({ referee }: RosterEntry): string {
  return [...referee.duties].sort().join();
}

/**
 * Returns the load cost of a pick in `roleGroup`, by index of `roster`. Total load is measured from
 * the mean of those with the same duties, because someone with both duties has a share in each.
 */
export function listLoadCosts(roster: readonly RosterEntry[], roleGroup: RoleGroup): Float64Array {
  const meanTotalByDutyKey = mapValues(groupBy(roster, getDutyKey), (peers) =>
    meanBy(peers, ({ seasonLoad }) => sumLoad(seasonLoad)),
  );
  return Float64Array.from(roster, (entry) => {
    const totalExcess = sumLoad(entry.seasonLoad) - (meanTotalByDutyKey[getDutyKey(entry)] ?? 0);
    return ROLE_LOAD_WEIGHT * entry.seasonLoad[roleGroup] + TOTAL_LOAD_WEIGHT * totalExcess;
  });
}
