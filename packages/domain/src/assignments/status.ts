import type { Timestamp } from '../common/time';
import { getMatchStatus } from '../matches/lifecycle';
import type { Match } from '../matches/types';
import {
  ACTIVE_STATUSES,
  type Assignment,
  type AssignmentStatus,
  type RefereeAssignment,
} from './types';

type AssignmentState = Pick<Assignment, 'status' | 'respondBy'>;

/** Returns the status at `now`: an offer is expired from `respondBy` on, whatever is stored. */
export function getAssignmentStatus(assignment: AssignmentState, now: Timestamp): AssignmentStatus {
  const isOverdue = assignment.status === 'pending' && now >= assignment.respondBy;
  return isOverdue ? 'expired' : assignment.status;
}

export function isAssignmentActive(assignment: AssignmentState, now: Timestamp): boolean {
  return ACTIVE_STATUSES.includes(getAssignmentStatus(assignment, now));
}

export function isAssignmentUpcoming(assignment: RefereeAssignment, now: Timestamp): boolean {
  return isAssignmentActive(assignment, now) && now < assignment.match.kickoffAt;
}

export function hasOpenReleaseRequest(
  assignment: Pick<Assignment, 'status' | 'releaseRequest'>,
): boolean {
  return assignment.status === 'accepted' && assignment.releaseRequest?.refusedAt === null;
}

export function canRequestRelease(
  assignment: Pick<Assignment, 'status'>,
  match: Pick<Match, 'kickoffAt'>,
  now: Timestamp,
): boolean {
  return assignment.status === 'accepted' && now < match.kickoffAt;
}

export function hasUnseenKickoff(
  assignment: Pick<Assignment, 'seenMatchSnapshot'>,
  match: Pick<Match, 'kickoffAt'>,
): boolean {
  const snapshot = assignment.seenMatchSnapshot;
  return snapshot !== null && snapshot.kickoffAt !== match.kickoffAt;
}

/** Applies expiry and completion at `now`. Returns the same object when neither applies. */
export function applyCurrentStatuses(
  assignment: RefereeAssignment,
  now: Timestamp,
): RefereeAssignment {
  const status = getAssignmentStatus(assignment, now);
  const matchStatus = getMatchStatus(assignment.match, now);
  if (status === assignment.status && matchStatus === assignment.match.status) return assignment;
  return { ...assignment, status, match: { ...assignment.match, status: matchStatus } };
}
