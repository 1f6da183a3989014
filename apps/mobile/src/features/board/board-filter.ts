import { ACTIVE_STATUSES } from '@centrespot/domain/assignments/types';
import type { BoardMatch, BoardSlot } from '@centrespot/domain/board/types';
import { createSearchPredicate } from '@centrespot/domain/common/text';
import { sumBy } from 'es-toolkit/math';

export const BOARD_FILTERS = ['all', 'empty', 'drafts', 'warnings'] as const;
export type BoardFilter = (typeof BOARD_FILTERS)[number];

type SlotPredicate = (slot: BoardSlot) => boolean;

export function isSlotEmpty({ isOpen, draft }: BoardSlot): boolean {
  return isOpen && draft === null;
}

export function isSlotHeld({ assignment }: BoardSlot): boolean {
  return assignment !== null && ACTIVE_STATUSES.includes(assignment.status);
}

export function hasDraft({ draft }: BoardSlot): boolean {
  return draft !== null;
}

function hasWarning({ draft }: BoardSlot): boolean {
  return draft !== null && (draft.blocker !== null || draft.problems.length > 0);
}

const SLOT_PREDICATES = { empty: isSlotEmpty, drafts: hasDraft, warnings: hasWarning };

export function countSlots(matches: readonly BoardMatch[], predicate: SlotPredicate): number {
  return sumBy(matches, ({ slots }) => slots.filter(predicate).length);
}

export function filterMatches(matches: BoardMatch[], filter: BoardFilter): BoardMatch[] {
  if (filter === 'all') return matches;
  return matches.filter(({ slots }) => slots.some(SLOT_PREDICATES[filter]));
}

export function searchMatches(matches: BoardMatch[], search: string): BoardMatch[] {
  if (search === '') return matches;
  const matchesSearch = createSearchPredicate(search);
  return matches.filter(({ homeTeam, awayTeam, slots }) => {
    const refereeNames = slots.map(
      ({ draft, assignment }) => (draft ?? assignment)?.fullName ?? '',
    );
    const texts = [`${homeTeam.name} ${awayTeam.name}`, ...refereeNames];
    return texts.some(matchesSearch);
  });
}
