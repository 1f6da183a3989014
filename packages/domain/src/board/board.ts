import { CREW_ROLES } from '../assignments/types';
import type { Timestamp } from '../common/time';
import { canOfferMatch } from '../matches/lifecycle';
import type { MatchListItem } from '../matches/types';
import { getSlotId } from './keys';
import { listActiveCrew, toDraftLine } from './review';
import type { BoardMatch, BoardSlot, ReviewedDraft, SendSummary } from './types';

function listSlots(
  match: MatchListItem,
  draftBySlotId: ReadonlyMap<string, ReviewedDraft>,
  now: Timestamp,
): BoardSlot[] {
  const heldRoles = listActiveCrew(match).map(({ role }) => role);
  return CREW_ROLES.map((role) => ({
    role,
    assignment: match.crew.find((assignment) => assignment.role === role) ?? null,
    draft: draftBySlotId.get(getSlotId({ matchId: match.id, role })) ?? null,
    isOpen: canOfferMatch(match, now) && !heldRoles.includes(role),
  })).filter(
    ({ role, draft }) =>
      match.competition.roles.includes(role) || heldRoles.includes(role) || draft !== null,
  );
}

export function buildBoardMatches(
  matches: readonly MatchListItem[],
  drafts: readonly ReviewedDraft[],
  now: Timestamp,
): BoardMatch[] {
  const draftBySlotId = new Map(drafts.map((draft) => [getSlotId(draft), draft]));
  return matches
    .map((match) => {
      const { crew, ...view } = match;
      return { ...view, slots: listSlots(match, draftBySlotId, now) };
    })
    .filter(
      ({ status, slots }) =>
        status === 'scheduled' ||
        status === 'completed' ||
        slots.some(({ draft }) => draft !== null),
    );
}

export function summarizeDrafts(matches: readonly BoardMatch[]): SendSummary {
  const lines = matches.flatMap((match) =>
    match.slots.flatMap(({ draft }) => (draft ? toDraftLine(draft, match) : [])),
  );
  const emptySlots = matches.flatMap(({ slots }) =>
    slots.filter(({ isOpen, draft }) => isOpen && !draft),
  );
  return {
    readyDrafts: lines.filter(({ blocker, problems }) => blocker === null && problems.length === 0),
    warnedDrafts: lines.filter(({ problems }) => problems.length > 0),
    blockedDrafts: lines.filter(({ blocker }) => blocker !== null),
    emptySlotCount: emptySlots.length,
  };
}
