import type { DraftKey, SlotKey } from './types';

export function getSlotId({ matchId, role }: SlotKey): string {
  return `${matchId}:${role}`;
}

export function getDraftId(draft: DraftKey): string {
  return `${getSlotId(draft)}:${draft.refereeId}`;
}
