import { compact } from 'es-toolkit/array';
import type { AssignmentRecord } from '../assignments/types';
import { addDuration, getLaterTimestamp, HOUR_MS, type Timestamp } from '../common/time';
import type { MatchView } from '../matches/types';
import { formatCompetitionAndRound, formatFixture } from '../messages/match-text';
import type { Translate } from '../messages/translator';

const EVENT_DURATION_MS = 2 * HOUR_MS;

export interface FeedEvent {
  uid: string;
  sequence: number;
  modifiedAt: Timestamp;
  startAt: Timestamp;
  endAt: Timestamp;
  summary: string;
  description: string;
  location: string;
  coordinates: { lat: number; lng: number } | null;
  url: string;
}

/** Leaves out the crew and the match notes, because calendar providers keep a copy of a feed. */
export function buildFeedEvent(
  assignment: AssignmentRecord,
  match: MatchView,
  publicUrl: string,
  t: Translate,
): FeedEvent {
  const { name, address, city, lat, lng } = match.stadium;
  const url = `${publicUrl}/app/assignments/${assignment.id}`;
  return {
    // A change of role makes a new assignment, which must update the same event.
    uid: `${match.id}.${assignment.refereeId}@centrespot`,
    // Unlike the match's version, it also rises with a new role or a renamed team or stadium.
    sequence: assignment.syncVersion,
    modifiedAt: getLaterTimestamp(match.updatedAt, assignment.respondedAt ?? assignment.createdAt),
    startAt: match.kickoffAt,
    endAt: addDuration(match.kickoffAt, EVENT_DURATION_MS),
    summary: t('feed.summary', {
      fixture: formatFixture(match, t),
      role: t(`common.roles.${assignment.role}`),
    }),
    description: `${formatCompetitionAndRound(match, t)}\n${url}`,
    location: compact([name, address, city]).join(', '),
    coordinates: lat === null || lng === null ? null : { lat, lng },
    url,
  };
}
