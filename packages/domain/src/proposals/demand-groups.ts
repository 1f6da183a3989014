import { countBy, groupBy, uniq, uniqBy, windowed } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { getLocalDate } from '../availability/local-date';
import type { Timestamp } from '../common/time';
import { areClashing } from '../eligibility/clash';
import {
  CONSECUTIVE_ROLE_WEIGHT,
  CONSECUTIVE_WEIGHT,
  getRepeatCost,
  ROLE_LOAD_WEIGHT,
  TOTAL_LOAD_WEIGHT,
} from '../fairness/costs';
import { getRoleGroup, ROLE_GROUPS, type RoleGroup } from '../fairness/role-groups';
import { groupFixturesByTeam, type Fixture } from '../fairness/season';
import type { ProposalInput } from './input';
import type { Demand, DemandGroup } from './model';

type GetDate = (kickoffAt: Timestamp) => string;

function filterByRoleGroup(demands: readonly Demand[], roleGroup: RoleGroup): Demand[] {
  return demands.filter(({ slot }) => getRoleGroup(slot.role) === roleGroup);
}

/** Lets a referee take at most one of `members`. */
function addExclusiveGroup(members: readonly Demand[]): void {
  const group: DemandGroup = { maxPickCount: 1, getSurcharge: () => Infinity };
  for (const demand of members) demand.groups.push(group);
}

/** Charges for each further one of `members`, unless hard rules leave room for only one. */
function addSurchargeGroup(
  members: readonly Demand[],
  getSurcharge: DemandGroup['getSurcharge'],
  pickLimit = Infinity,
): void {
  const maxPickCount = Math.min(pickLimit, uniqBy(members, ({ match }) => match).length);
  if (maxPickCount < 2) return;
  const group: DemandGroup = { maxPickCount, getSurcharge };
  for (const demand of members) demand.groups.push(group);
}

/** Lists the maximal sets of mutually clashing `kickoffs`, which must be distinct and ascending. */
function listClashWindows(kickoffs: readonly Timestamp[]): Timestamp[][] {
  const windows = kickoffs.map((first, index) =>
    kickoffs.slice(index).filter((later) => areClashing(first, later)),
  );
  return windows.filter((window, index) => window.at(-1) !== windows[index - 1]?.at(-1));
}

/** Every demand gets at least one of these groups, which also allows only one role per match. */
function addTimeGroups(demands: readonly Demand[], allowSameDay: boolean, getDate: GetDate): void {
  const demandsByKickoff = groupBy(demands, ({ match }) => match.kickoffAt);
  const kickoffs = Object.keys(demandsByKickoff).sort();
  const windows = listClashWindows(kickoffs);
  const spansMidnight = (window: Timestamp[]): boolean => uniqBy(window, getDate).length > 1;
  const exclusiveKickoffSets = allowSameDay
    ? windows
    : [...Object.values(groupBy(kickoffs, getDate)), ...windows.filter(spansMidnight)];
  for (const kickoffSet of exclusiveKickoffSets) {
    addExclusiveGroup(kickoffSet.flatMap((kickoffAt) => demandsByKickoff[kickoffAt] ?? []));
  }
}

function addLoadGroups(demands: readonly Demand[], pickLimit: number): void {
  addSurchargeGroup(demands, (pickCount) => TOTAL_LOAD_WEIGHT * pickCount, pickLimit);
  for (const roleGroup of ROLE_GROUPS) {
    const members = filterByRoleGroup(demands, roleGroup);
    addSurchargeGroup(members, (pickCount) => ROLE_LOAD_WEIGHT * pickCount, pickLimit);
  }
}

/** `demandLists` holds the demands of each of one team's `fixtures`. */
function addTeamGroups(
  fixtures: readonly Fixture[],
  demandLists: readonly Demand[][],
  { roster }: ProposalInput,
): void {
  const adjacentPairs = windowed(demandLists, 2).map((pair) => pair.flat());
  for (const pair of adjacentPairs) addSurchargeGroup(pair, () => CONSECUTIVE_WEIGHT);

  const officials = fixtures.flatMap(({ crew }) => crew);
  for (const roleGroup of ROLE_GROUPS) {
    for (const pair of adjacentPairs) {
      addSurchargeGroup(filterByRoleGroup(pair, roleGroup), () => CONSECUTIVE_ROLE_WEIGHT);
    }
    const heldCounts = countBy(
      officials.filter(({ role }) => getRoleGroup(role) === roleGroup),
      ({ refereeId }) => refereeId,
    );
    addSurchargeGroup(
      filterByRoleGroup(demandLists.flat(), roleGroup),
      (pickCount, refereeIndex) => {
        const heldCount = heldCounts[roster[refereeIndex]?.referee.id ?? ''] ?? 0;
        return getRepeatCost(heldCount + pickCount) - getRepeatCost(heldCount);
      },
    );
  }
}

/** Adds to each of `demands` the groups that link it to the others. */
export function linkDemands(demands: readonly Demand[], input: ProposalInput): void {
  const getDate = memoize((kickoffAt: Timestamp) => getLocalDate(kickoffAt, input.timeZone));
  const dayCount = uniq(demands.map(({ match }) => getDate(match.kickoffAt))).length;
  addTimeGroups(demands, input.allowSameDay, getDate);
  addLoadGroups(demands, input.allowSameDay ? Infinity : dayCount);

  const demandsByMatchId = groupBy(demands, ({ match }) => match.id);
  for (const fixtures of groupFixturesByTeam(input.fixtures).values()) {
    const demandLists = fixtures.map(({ id }) => demandsByMatchId[id] ?? []);
    const openMatchCount = demandLists.filter((list) => list.length > 0).length;
    if (openMatchCount > 1) addTeamGroups(fixtures, demandLists, input);
  }
}
