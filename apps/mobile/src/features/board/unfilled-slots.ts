import { getSlotId } from '@centrespot/domain/board/keys';
import type { Translate } from '@centrespot/domain/messages/translator';
import type { Proposal, ProposalSlot } from '@centrespot/domain/proposals/types';

export type UnfilledSlot = Extract<ProposalSlot, { refereeId: null }>;
export type UnfilledSlotsById = ReadonlyMap<string, UnfilledSlot>;

/** Indexes the slots that `proposal` left empty by `getSlotId`. An undone proposal has none. */
export function indexUnfilledSlots(proposal: Proposal | undefined): UnfilledSlotsById {
  const slots = proposal?.undoneAt === null ? proposal.slots : [];
  return new Map(
    slots.filter((slot) => slot.refereeId === null).map((slot) => [getSlotId(slot), slot]),
  );
}

export function describeUnfilledSlot(slot: UnfilledSlot, t: Translate): string {
  if (slot.outcome === 'outdated') return t('proposal.outdated');
  if (slot.exclusions.length === 0) return t('proposal.noReferees');
  return slot.exclusions
    .map(({ kind, refereeCount }) => t(`proposal.exclusions.${kind}`, { count: refereeCount }))
    .join(', ');
}

export function hasSameDayExclusion(slot: UnfilledSlot): boolean {
  return slot.outcome === 'empty' && slot.exclusions.some(({ kind }) => kind === 'same_day');
}
