import {
  getAssignmentStatus,
  hasOpenReleaseRequest,
  isAssignmentActive,
} from '../assignments/status';
import type { RefereeAssignment } from '../assignments/types';
import { getDurationMs, HOUR_MS, type Timestamp } from '../common/time';
import { canOfferMatch } from '../matches/lifecycle';
import type { AssignmentNotificationKind } from './types';

function isNotificationCurrent(
  kind: AssignmentNotificationKind,
  assignment: RefereeAssignment,
  now: Timestamp,
): boolean {
  const isUpcoming = canOfferMatch(assignment.match, now);
  switch (kind) {
    case 'offer':
    case 'nudge':
      return getAssignmentStatus(assignment, now) === 'pending';
    case 'confirmation':
    case 'reminder':
      return isUpcoming && assignment.status === 'accepted';
    case 'kickoff_changed':
    case 'details_changed':
      return isUpcoming && isAssignmentActive(assignment, now);
    case 'release_requested':
      return isUpcoming && hasOpenReleaseRequest(assignment);
    case 'release_refused':
      return isUpcoming && assignment.status === 'accepted' && !hasOpenReleaseRequest(assignment);
    case 'declined':
    case 'expired':
      return (
        assignment.match.status === 'scheduled' &&
        !assignment.crew.some(({ role }) => role === assignment.role)
      );
    case 'withdrawn':
    case 'released':
    case 'cancelled':
    case 'postponed':
    case 'corrected':
      return true;
  }
}

/**
 * Returns the kind under which a queued notification is true at `now`, or null when it is
 * outdated. An offer accepted in the meantime becomes a confirmation. A postponement becomes a
 * plain withdrawal once the match has a new date, because the referee is still off the crew.
 */
export function resolveNotificationKind(
  queuedKind: AssignmentNotificationKind,
  assignment: RefereeAssignment,
  now: Timestamp,
  leadHours: number | null = null,
): AssignmentNotificationKind | null {
  // A reminder is premature if the kick-off has moved later since it was queued.
  const remainingMs = getDurationMs(now, assignment.match.kickoffAt);
  if (leadHours !== null && remainingMs > leadHours * HOUR_MS) return null;

  let kind = queuedKind;
  if (kind === 'offer' && assignment.status === 'accepted') kind = 'confirmation';
  if (kind === 'postponed' && assignment.match.status === 'cancelled') kind = 'cancelled';
  if (kind === 'postponed' && assignment.match.status !== 'postponed') kind = 'withdrawn';
  return isNotificationCurrent(kind, assignment, now) ? kind : null;
}
