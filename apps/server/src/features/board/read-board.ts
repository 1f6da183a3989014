import { buildBoardMatches } from '@centrespot/domain/board/board';
import { summarizeRounds } from '@centrespot/domain/board/rounds';
import { MAX_BOARD_MATCHES, type BoardQuery } from '@centrespot/domain/board/schemas';
import type { Board, BoardMatch, CompetitionRounds } from '@centrespot/domain/board/types';
import { requireFirst } from '@centrespot/domain/common/errors';
import type { MatchListItem } from '@centrespot/domain/matches/types';
import type { SystemContext } from '../../services';
import { listMatchesWithCrews } from '../matches/read-matches';
import { reviewDrafts } from './review-drafts';

export async function attachBoardSlots(
  context: SystemContext,
  matches: readonly MatchListItem[],
): Promise<BoardMatch[]> {
  const { store, now } = context;
  const drafts = await store.drafts.list({ matchIds: matches.map(({ id }) => id) });
  const reviewedDrafts = await reviewDrafts(
    context,
    drafts,
    matches,
    await store.drafts.listOpen(now),
  );
  return buildBoardMatches(matches, reviewedDrafts, now);
}

export async function getBoard(
  context: SystemContext,
  { from, to, competitionId, round }: BoardQuery,
): Promise<Board> {
  const { store, now } = context;
  const listedMatches = await listMatchesWithCrews(context, {
    kickoffFrom: from ?? (round === undefined ? now : undefined),
    kickoffBefore: to,
    competitionId,
    round,
    limit: MAX_BOARD_MATCHES + 1,
  });
  const matches = await attachBoardSlots(context, listedMatches.slice(0, MAX_BOARD_MATCHES));
  const proposalId = await store.proposals.findLatestId(matches.map(({ id }) => id));
  return {
    matches,
    isTruncated: listedMatches.length > MAX_BOARD_MATCHES,
    proposalId: proposalId ?? null,
  };
}

export async function listRounds(
  { store, now }: SystemContext,
  competitionId: string,
): Promise<CompetitionRounds> {
  const { roles } = requireFirst(await store.catalog.competitions.list({ ids: [competitionId] }));
  return summarizeRounds(await store.roster.listFixtures({ competitionId }, now), roles, now);
}
