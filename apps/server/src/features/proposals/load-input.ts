import { getSlotId } from '@centrespot/domain/board/keys';
import type { BoardMatch } from '@centrespot/domain/board/types';
import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import { isDeclinedOrReleased } from '@centrespot/domain/eligibility/declined';
import { addDraftsToFixtures, addToLoad, type OpenDraft } from '@centrespot/domain/fairness/season';
import { BOOKING_MARGIN_MS } from '@centrespot/domain/proposals/exclusion';
import type {
  ProposalConstraints,
  ProposalInput,
  ProposalMatch,
} from '@centrespot/domain/proposals/input';
import { listReplacedDrafts, needsPick } from '@centrespot/domain/proposals/open-slots';
import type { ProposalRecord } from '@centrespot/domain/proposals/types';
import { groupBy, uniq } from 'es-toolkit/array';
import type { SystemContext } from '../../services';
import { loadSchedules } from '../availability/load-schedules';
import { attachBoardSlots } from '../board/read-board';
import { listMatchesWithCrews } from '../matches/read-matches';

/** The matches of a proposal as they are now, and the hard rules on filling them. */
interface RoundState {
  board: BoardMatch[];
  /** The open drafts of every match that the proposal does not replace. */
  keptDrafts: OpenDraft[];
  constraints: ProposalConstraints;
}

async function listProposalMatches(
  { store }: SystemContext,
  board: readonly BoardMatch[],
): Promise<ProposalMatch[]> {
  const competitionIds = uniq(board.map(({ competitionId }) => competitionId));
  const competitionById = indexById(await store.catalog.competitions.list({ ids: competitionIds }));
  const endedAssignments = await store.assignments.list({
    matchIds: board.map(({ id }) => id),
    statuses: ['declined', 'withdrawn'],
  });
  const refusalsByMatchId = groupBy(
    endedAssignments.filter(isDeclinedOrReleased),
    ({ matchId }) => matchId,
  );
  return board
    .map((match) => ({
      id: match.id,
      kickoffAt: match.kickoffAt,
      homeTeamId: match.homeTeamId,
      awayTeamId: match.awayTeamId,
      stadium: { lat: match.stadium.lat, lng: match.stadium.lng },
      minimumCategories: getRequired(competitionById, match.competitionId).minimumCategories,
      openRoles: match.slots.filter((slot) => needsPick(match, slot)).map(({ role }) => role),
      declinedIds: refusalsByMatchId[match.id]?.map(({ refereeId }) => refereeId) ?? [],
    }))
    .filter(({ openRoles }) => openRoles.length > 0);
}

export async function loadRoundState(
  context: SystemContext,
  { matchIds, allowSameDay }: Pick<ProposalRecord, 'matchIds' | 'allowSameDay'>,
  timeZone: string,
): Promise<RoundState> {
  const { store, now } = context;
  const board = await attachBoardSlots(
    context,
    await listMatchesWithCrews(context, { ids: matchIds }),
  );
  const replacedSlotIds = new Set(listReplacedDrafts(board).map(getSlotId));
  const openDrafts = await store.drafts.listOpen(now);
  const keptDrafts = openDrafts.filter((draft) => !replacedSlotIds.has(getSlotId(draft)));

  const matches = await listProposalMatches(context, board);
  const referees = await store.roster.listReferees();
  const schedules = await loadSchedules(context, {
    kickoffs: matches.map(({ kickoffAt }) => kickoffAt),
    marginMs: BOOKING_MARGIN_MS,
    extraBookings: keptDrafts,
  });
  return {
    board,
    keptDrafts,
    constraints: {
      matches,
      referees: referees.filter(({ active }) => active),
      schedules,
      timeZone,
      allowSameDay,
    },
  };
}

/** Adds the history of the seasons to which the matches of `state` belong. */
export async function loadProposalInput(
  { store, now }: SystemContext,
  { board, keptDrafts, constraints: { referees, ...constraints } }: RoundState,
): Promise<ProposalInput> {
  const seasons = uniq(board.map(({ competition }) => competition.season));
  const teamIds = uniq(
    constraints.matches.flatMap(({ homeTeamId, awayTeamId }) => [homeTeamId, awayTeamId]),
  );
  const [loadCounts, fixtures] = await Promise.all([
    store.roster.countLoads({ seasons }, now),
    store.roster.listFixtures({ seasons, teamIds }, now),
  ]);
  const drafts = keptDrafts.filter(({ season }) => seasons.includes(season));
  const countsByRefereeId = groupBy([...loadCounts, ...drafts], ({ refereeId }) => refereeId);
  return {
    ...constraints,
    roster: referees.map((referee) => ({
      referee,
      seasonLoad: addToLoad(countsByRefereeId[referee.id] ?? []),
    })),
    fixtures: addDraftsToFixtures(fixtures, drafts),
  };
}
