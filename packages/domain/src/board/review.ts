import { ACTIVE_STATUSES, type CrewSlotSummary } from '../assignments/types';
import type { Timestamp } from '../common/time';
import { canOfferMatch } from '../matches/lifecycle';
import type { MatchListItem, MatchView } from '../matches/types';
import type { User } from '../users/types';
import type { DraftBlocker, DraftKey, DraftLine, ReviewedDraft } from './types';

export function listActiveCrew({ crew }: Pick<MatchListItem, 'crew'>): CrewSlotSummary[] {
  return crew.filter(({ status }) => ACTIVE_STATUSES.includes(status));
}

/** Returns the reason for which `offerSlots` would refuse `draft` whatever staff override. */
export function findDraftBlocker(
  draft: DraftKey,
  match: MatchListItem,
  referee: Pick<User, 'role' | 'active'>,
  now: Timestamp,
): DraftBlocker | null {
  if (!canOfferMatch(match, now)) return 'match_closed';
  const activeCrew = listActiveCrew(match);
  if (activeCrew.some(({ role }) => role === draft.role)) return 'slot_taken';
  if (referee.role !== 'referee' || !referee.active) return 'referee_inactive';
  if (activeCrew.some(({ refereeId }) => refereeId === draft.refereeId)) return 'referee_in_crew';
  return null;
}

export function toDraftLine(draft: ReviewedDraft, match: MatchView): DraftLine {
  const { homeTeam, awayTeam, kickoffAt } = match;
  return { ...draft, homeTeam: homeTeam.name, awayTeam: awayTeam.name, kickoffAt };
}
