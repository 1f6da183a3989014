import { countBy, groupBy } from 'es-toolkit/array';
import { buildCandidateFacts } from '../candidates/facts';
import type { CandidateFacts } from '../candidates/types';
import type { Booking } from '../eligibility/clash';
import { getSchedule } from '../eligibility/schedules';
import { getRoleGroup } from '../fairness/role-groups';
import {
  addDraftsToFixtures,
  addToLoad,
  groupFixturesByTeam,
  type RosterEntry,
} from '../fairness/season';
import { summarizeMatchHistories } from '../fairness/team-history';
import { getDistanceKm } from '../fairness/travel';
import { ExclusionRules } from './exclusion';
import type { ProposalInput } from './input';
import type { CrewPick, Demand } from './model';
import type { Exclusion, ExclusionKind, PickHighlight, ProposalSlot } from './types';

function chooseHighlight(
  entry: RosterEntry,
  facts: CandidateFacts,
  eligibleEntries: readonly RosterEntry[],
  { match, slot }: Demand,
): PickHighlight {
  if (eligibleEntries.length === 1) return 'only_candidate';
  const roleGroup = getRoleGroup(slot.role);
  const matchCount = entry.seasonLoad[roleGroup];
  const hasLowestLoad =
    eligibleEntries.every(({ seasonLoad }) => seasonLoad[roleGroup] >= matchCount) &&
    eligibleEntries.some(({ seasonLoad }) => seasonLoad[roleGroup] > matchCount);
  if (hasLowestLoad) return 'lowest_load';
  const distanceKm = getDistanceKm(entry.referee, match.stadium);
  const isNearest =
    distanceKm !== null &&
    eligibleEntries.every(
      ({ referee }) => (getDistanceKm(referee, match.stadium) ?? Infinity) >= distanceKm,
    );
  if (isNearest) return 'nearest';
  return facts.homeTeam.matchCount + facts.awayTeam.matchCount === 0
    ? 'new_to_teams'
    : 'best_overall';
}

function tallyExclusions(kinds: readonly (ExclusionKind | null)[]): Exclusion[] {
  const definedKinds = kinds.filter((kind) => kind !== null);
  const counts = countBy(definedKinds, (kind) => kind);
  return [...new Set(definedKinds)]
    .map((kind) => ({ kind, refereeCount: counts[kind] }))
    .sort((first, second) => second.refereeCount - first.refereeCount);
}

/** Turns `picks` into one slot per open role, each with its reason or with what leaves it empty. */
export function explainPicks(
  input: ProposalInput,
  demands: readonly Demand[],
  picks: readonly CrewPick[],
): ProposalSlot[] {
  const picksByMatchId = groupBy(picks, ({ demand }) => demand.match.id);
  const placements = demands.flatMap((demand) => {
    const ownPicks =
      picksByMatchId[demand.match.id]?.filter((pick) => pick.demand === demand) ?? [];
    const entries = ownPicks.map(({ refereeIndex }) => input.roster[refereeIndex]);
    return demand.roles.map((role, index) => ({ demand, role, entry: entries[index] }));
  });
  const bookings = placements.flatMap(({ demand: { match }, role, entry }): Booking | [] =>
    entry
      ? { matchId: match.id, kickoffAt: match.kickoffAt, role, refereeId: entry.referee.id }
      : [],
  );
  const bookingsByRefereeId = groupBy(bookings, ({ refereeId }) => refereeId);
  const fixturesByTeamId = groupFixturesByTeam(addDraftsToFixtures(input.fixtures, bookings));
  const rules = new ExclusionRules(input);
  const members = input.roster.map(({ referee }) => {
    const { blocks, bookings: heldBookings } = getSchedule(input.schedules, referee.id);
    const newBookings = bookingsByRefereeId[referee.id] ?? [];
    return { referee, schedule: { bookings: [...heldBookings, ...newBookings], blocks } };
  });

  return placements.map(({ demand, role, entry }): ProposalSlot => {
    const { match, slot } = demand;
    if (!entry) {
      const kinds = members.map(({ referee, schedule }) =>
        rules.findExclusion(referee, schedule, slot, match.declinedIds),
      );
      return {
        matchId: match.id,
        role,
        outcome: 'empty',
        refereeId: null,
        exclusions: tallyExclusions(kinds),
      };
    }
    const { referee } = entry;
    const otherBookings = bookingsByRefereeId[referee.id]?.filter(
      ({ matchId }) => matchId !== match.id,
    );
    const facts = buildCandidateFacts(
      { referee, seasonLoad: addToLoad(otherBookings ?? [], entry.seasonLoad) },
      summarizeMatchHistories(fixturesByTeamId, match, referee.id),
      match.stadium,
    );
    const eligibleEntries = input.roster.filter(
      (_entry, index) => demand.costs[index] !== Infinity,
    );
    const highlight = chooseHighlight(entry, facts, eligibleEntries, demand);
    const reason = { highlight, facts, eligibleCount: eligibleEntries.length };
    return { matchId: match.id, role, outcome: 'proposed', refereeId: referee.id, reason };
  });
}
