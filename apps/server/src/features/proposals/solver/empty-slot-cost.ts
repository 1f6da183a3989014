import { getRoleGroup, type RoleGroup } from '@centrespot/domain/fairness/role-groups';
import type { CrewPick, Demand } from '@centrespot/domain/proposals/model';
import { sumBy } from 'es-toolkit/math';

/** Far above the cost of any rearrangement, so that filling slots comes before all else. */
export const MIN_EMPTY_SLOT_COST = 1e7;

/** A match can go ahead without a fourth official, but not without a main referee. */
const FACTOR_BY_ROLE_GROUP: Record<RoleGroup, number> = { main: 1.04, assistant: 1.02, fourth: 1 };

export function getEmptySlotCost({ slot }: Demand): number {
  return MIN_EMPTY_SLOT_COST * FACTOR_BY_ROLE_GROUP[getRoleGroup(slot.role)];
}

/** The cost of the slots of `demands` that `picks` leave empty. */
export function getEmptyCost(demands: readonly Demand[], picks: readonly CrewPick[]): number {
  return (
    sumBy(demands, (demand) => getEmptySlotCost(demand) * demand.roles.length) -
    sumBy(picks, ({ demand }) => getEmptySlotCost(demand))
  );
}
