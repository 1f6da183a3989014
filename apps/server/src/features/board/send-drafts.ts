import { getDraftId } from '@centrespot/domain/board/keys';
import { toDraftLine } from '@centrespot/domain/board/review';
import type { SendDraftsInput } from '@centrespot/domain/board/schemas';
import type { ReviewedDraft, SendResult } from '@centrespot/domain/board/types';
import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import { getEarlierTimestamp } from '@centrespot/domain/common/time';
import { offerSlots } from '@centrespot/domain/crew/offer';
import { groupBy, partition, uniq } from 'es-toolkit/array';
import { generateOrderedId } from '../../ordered-id';
import type { UseCaseContext } from '../../services';
import { commitCrewChanges } from '../crew/commit-crew-changes';
import { lockCrews } from '../crew/lock-crews';
import { listMatchesWithCrews } from '../matches/read-matches';
import { reviewDrafts } from './review-drafts';

/** Offers the approved drafts that are still possible. One commit tells each referee once. */
export async function sendDrafts(
  context: UseCaseContext,
  { drafts: approvals, respondBy }: SendDraftsInput,
): Promise<SendResult> {
  const { store, now } = context;
  await store.drafts.lock();
  const matchIds = uniq(approvals.map(({ matchId }) => matchId));
  const crews = await lockCrews(context, matchIds);
  const matches = await listMatchesWithCrews(context, { ids: matchIds });

  const approvalById = new Map(approvals.map((approval) => [getDraftId(approval), approval]));
  const openDrafts = await store.drafts.listOpen(now);
  const drafts = await reviewDrafts(
    context,
    await store.drafts.list({ keys: approvals }),
    matches,
    openDrafts.filter((draft) => approvalById.has(getDraftId(draft))),
  );
  const isSendable = (draft: ReviewedDraft): boolean => {
    const { overrides = [] } = getRequired(approvalById, getDraftId(draft));
    return draft.blocker === null && draft.problems.every(({ kind }) => overrides.includes(kind));
  };
  const [sendableDrafts, unsentDrafts] = partition(drafts, isSendable);

  const draftsByMatchId = groupBy(sendableDrafts, ({ matchId }) => matchId);
  const changes = crews.flatMap((change) => {
    const crew = draftsByMatchId[change.match.id];
    const deadline = respondBy && getEarlierTimestamp(respondBy, change.match.kickoffAt);
    return crew ? offerSlots(change, { crew, respondBy: deadline }, generateOrderedId) : [];
  });
  const overriddenDrafts = sendableDrafts.filter(({ problems }) => problems.length > 0);
  await commitCrewChanges(
    context,
    changes,
    overriddenDrafts.map(({ refereeId }) => refereeId),
  );
  await store.publish([{ type: 'staff_data_changed', topic: 'drafts' }]);

  const matchById = indexById(matches);
  return {
    offerCount: sendableDrafts.length,
    matchCount: changes.length,
    refereeCount: uniq(sendableDrafts.map(({ refereeId }) => refereeId)).length,
    unsentDrafts: unsentDrafts.map((draft) =>
      toDraftLine(draft, getRequired(matchById, draft.matchId)),
    ),
    missingDraftCount: approvalById.size - drafts.length,
  };
}
