import type { Timestamp } from '@centrespot/domain/common/time';
import { canCorrectCrew, canOfferMatch } from '@centrespot/domain/matches/lifecycle';
import type { Match } from '@centrespot/domain/matches/types';

/** A crew is offered before kick-off, corrected after it, and closed without a date. */
export type CrewMode = 'offer' | 'correction' | 'closed';

export function getCrewMode(match: Match, now: Timestamp): CrewMode {
  if (canOfferMatch(match, now)) return 'offer';
  return canCorrectCrew(match, now) ? 'correction' : 'closed';
}
