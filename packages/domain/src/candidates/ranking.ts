import type { Stadium } from '../catalog/types';
import { EMPTY_SCHEDULE, findEligibilityProblems, type Slot } from '../eligibility/judge';
import { getRoleGroup } from '../fairness/role-groups';
import { RosterCosts } from '../fairness/roster-costs';
import type { Official, RefereeProfile, RosterEntry } from '../fairness/season';
import type { MatchHistories } from '../fairness/team-history';
import { estimateTrips } from '../fairness/travel';

interface RankingRequest {
  slot: Slot;
  stadium: Pick<Stadium, 'lat' | 'lng'>;
  histories: MatchHistories;
  /** The season's drafts on other matches, which add to the roster's loads. */
  drafts: readonly Official[];
}

/** Enough for a first page, unless most referees are busy. */
const HEAD_SIZE = 400;

/** Yields the indices of `costs`, lowest cost first. The tail is sorted only if it is reached. */
function* iterateByCost(costs: Float64Array): Generator<number> {
  const headCost = costs.slice().sort()[HEAD_SIZE] ?? Infinity;
  const head: number[] = [];
  const tail: number[] = [];
  costs.forEach((cost, index) => (cost <= headCost ? head : tail).push(index));
  for (const indices of [head, tail]) {
    yield* indices.sort((first, second) => (costs[first] ?? 0) - (costs[second] ?? 0));
  }
}

/** Ranks one roster for any number of slots, computing once whatever the slots have in common. */
export class RosterRanker<Entry extends RosterEntry> {
  private readonly referees: RefereeProfile[];
  private readonly rosterCosts: RosterCosts;

  constructor(private readonly roster: readonly Entry[]) {
    this.referees = roster.map(({ referee }) => referee);
    this.rosterCosts = new RosterCosts(roster);
  }

  /**
   * Yields the entries that pass `isListed` by cost, keeping the roster's order among equals. Those
   * whom no schedule could make eligible come last. Schedules are left out, so that the caller
   * needs to read them only for as many entries as it takes.
   */
  *rankEntries(request: RankingRequest, isListed: (entry: Entry) => boolean): Generator<Entry> {
    const unqualifiedEntries: Entry[] = [];
    for (const index of iterateByCost(this.computeCosts(request))) {
      const entry = this.roster[index];
      if (!entry || !isListed(entry)) continue;
      const problems = findEligibilityProblems(entry.referee, EMPTY_SCHEDULE, request.slot);
      if (entry.referee.active && problems.length === 0) yield entry;
      else unqualifiedEntries.push(entry);
    }
    yield* unqualifiedEntries;
  }

  private computeCosts({ slot, stadium, histories, drafts }: RankingRequest): Float64Array {
    const roleGroup = getRoleGroup(slot.role);
    const { tripsKm, meanKm } = estimateTrips(this.referees, stadium);
    return this.rosterCosts.computeCosts({
      roleGroup,
      histories,
      tripsKm,
      averageTripKm: meanKm,
      drafts,
    });
  }
}
