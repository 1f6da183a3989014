import { uniqBy } from 'es-toolkit/array';
import { createFieldError, DomainError } from '../common/errors';
import { getSlotId } from './keys';
import type { DraftChange } from './schemas';
import type { Draft, ReviewedDraft } from './types';

function getCrewMemberId({ matchId, refereeId }: DraftChange): string {
  return `${matchId}:${refereeId}`;
}

export function assertDistinctChanges(changes: readonly DraftChange[]): void {
  if (uniqBy(changes, getSlotId).length < changes.length)
    throw createFieldError('drafts', 'roleTwice');
  const placements = changes.filter(({ refereeId }) => refereeId !== null);
  if (uniqBy(placements, getCrewMemberId).length < placements.length) {
    throw createFieldError('drafts', 'refereeTwice');
  }
}

/** Lists the drafts in a changed slot, and those whose referee moves to another role. */
export function listSupersededDrafts(
  storedDrafts: readonly Draft[],
  changes: readonly DraftChange[],
): Draft[] {
  const slotIds = new Set(changes.map(getSlotId));
  const crewMemberIds = new Set(changes.map(getCrewMemberId));
  return storedDrafts.filter(
    (draft) => slotIds.has(getSlotId(draft)) || crewMemberIds.has(getCrewMemberId(draft)),
  );
}

/** Throws the error with which an offer for `draft` would be refused. */
export function assertNotBlocked({ blocker, fullName }: ReviewedDraft): void {
  if (blocker === null) return;
  if (blocker === 'referee_inactive')
    throw createFieldError('drafts', 'inactiveReferee', { name: fullName });
  if (blocker === 'referee_in_crew') {
    throw new DomainError('duplicate', { fields: { drafts: { key: 'refereeTwice' } } });
  }
  throw new DomainError(blocker);
}
