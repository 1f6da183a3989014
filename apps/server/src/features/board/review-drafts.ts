import { findDraftBlocker } from '@centrespot/domain/board/review';
import type { Draft, ReviewedDraft } from '@centrespot/domain/board/types';
import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import type { Booking } from '@centrespot/domain/eligibility/clash';
import { buildSlot, findEligibilityProblems } from '@centrespot/domain/eligibility/judge';
import { getSchedule } from '@centrespot/domain/eligibility/schedules';
import type { MatchListItem } from '@centrespot/domain/matches/types';
import { uniq } from 'es-toolkit/array';
import type { SystemContext } from '../../services';
import { loadSchedules } from '../availability/load-schedules';

/** Judges `drafts`, all on `matches`, against the stored assignments and `draftBookings`. */
export async function reviewDrafts(
  context: SystemContext,
  drafts: readonly Draft[],
  matches: readonly MatchListItem[],
  draftBookings: readonly Booking[],
): Promise<ReviewedDraft[]> {
  if (drafts.length === 0) return [];
  const { store, now } = context;
  const matchById = indexById(matches);
  const refereeIds = uniq(drafts.map(({ refereeId }) => refereeId));
  const competitionIds = uniq(matches.map(({ competitionId }) => competitionId));
  const refereeById = indexById(await store.users.list({ ids: refereeIds }));
  const competitionById = indexById(await store.catalog.competitions.list({ ids: competitionIds }));
  const schedules = await loadSchedules(context, {
    kickoffs: drafts.map(({ matchId }) => getRequired(matchById, matchId).kickoffAt),
    refereeIds,
    extraBookings: draftBookings,
  });

  return drafts.map((draft) => {
    const match = getRequired(matchById, draft.matchId);
    const referee = getRequired(refereeById, draft.refereeId);
    const blocker = findDraftBlocker(draft, match, referee, now);
    const slot = buildSlot(match, draft.role, getRequired(competitionById, match.competitionId));
    const problems = blocker
      ? []
      : findEligibilityProblems(referee, getSchedule(schedules, referee.id), slot);
    return { ...draft, fullName: referee.fullName, blocker, problems };
  });
}
