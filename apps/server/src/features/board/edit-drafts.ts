import {
  assertDistinctChanges,
  assertNotBlocked,
  listSupersededDrafts,
} from '@centrespot/domain/board/draft-changes';
import type { DraftChange } from '@centrespot/domain/board/schemas';
import type { Draft, ReviewedDraft } from '@centrespot/domain/board/types';
import { createFieldError, DomainError } from '@centrespot/domain/common/errors';
import { uniq } from 'es-toolkit/array';
import type { SystemContext, UseCaseContext } from '../../services';
import type { DraftFilter } from '../../store/rounds';
import { listMatchesWithCrews } from '../matches/read-matches';
import { reviewDrafts } from './review-drafts';

export async function setDrafts(
  context: UseCaseContext,
  changes: readonly DraftChange[],
): Promise<ReviewedDraft[]> {
  const { store, actor, now } = context;
  assertDistinctChanges(changes);
  const drafts = changes.flatMap(({ matchId, role, refereeId }): Draft | [] =>
    refereeId === null
      ? []
      : {
          matchId,
          role,
          refereeId,
          proposalId: null,
          reason: null,
          createdBy: actor.id,
          createdAt: now,
        },
  );

  await store.drafts.lock();
  const matchIds = uniq(changes.map(({ matchId }) => matchId));
  const matches = await listMatchesWithCrews(context, { ids: matchIds });
  if (matches.length < matchIds.length) throw new DomainError('not_found');
  const refereeIds = uniq(drafts.map(({ refereeId }) => refereeId));
  const referees = await store.users.list({ ids: refereeIds, roles: ['referee'] });
  if (referees.length < refereeIds.length) throw createFieldError('drafts', 'unknownReferee');

  await store.drafts.delete({
    keys: listSupersededDrafts(await store.drafts.list({ matchIds }), changes),
  });
  await store.drafts.save(drafts);
  // Reviewed after the write, so that the new drafts are judged against each other too.
  const reviewedDrafts = await reviewDrafts(
    context,
    drafts,
    matches,
    await store.drafts.listOpen(now),
  );
  for (const draft of reviewedDrafts) assertNotBlocked(draft);
  await store.publish([{ type: 'staff_data_changed', topic: 'drafts' }]);
  return reviewedDrafts;
}

/** Returns the number of deleted drafts. */
export async function clearDrafts({ store }: SystemContext, filter: DraftFilter): Promise<number> {
  await store.drafts.lock();
  const clearedCount = await store.drafts.delete(filter);
  await store.publish([{ type: 'staff_data_changed', topic: 'drafts' }]);
  return clearedCount;
}
