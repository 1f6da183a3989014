import type { BoardMatch, BoardSlot, ReviewedDraft } from '../board/types';

/** A draft that staff placed always stays. One from a proposal stays while it breaks no rule. */
function isDraftKept({ proposalId, blocker, problems }: ReviewedDraft): boolean {
  return proposalId === null || (blocker === null && problems.length === 0);
}

/** Whether a proposal is to choose a referee for `slot`, replacing its draft if it has one. */
export function needsPick(
  { competition }: BoardMatch,
  { role, isOpen, draft }: BoardSlot,
): boolean {
  return isOpen && competition.roles.includes(role) && !(draft && isDraftKept(draft));
}

export function listReplacedDrafts(matches: readonly BoardMatch[]): ReviewedDraft[] {
  return matches.flatMap((match) =>
    match.slots.flatMap((slot) => (needsPick(match, slot) ? (slot.draft ?? []) : [])),
  );
}
