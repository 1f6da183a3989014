import { canRequestRelease, hasOpenReleaseRequest } from '../assignments/status';
import { DomainError } from '../common/errors';
import {
  addAssignmentAuditEntry,
  addNotification,
  getAssignment,
  updateAssignment,
  type CrewChange,
} from './crew-change';

/** Opens a release request. The assignment stays accepted until staff withdraw or replace it. */
export function requestRelease(
  change: CrewChange,
  assignmentId: string,
  reason: string,
): CrewChange {
  const assignment = getAssignment(change, assignmentId);
  if (hasOpenReleaseRequest(assignment)) return change;
  if (!canRequestRelease(assignment, change.match, change.now)) {
    throw new DomainError(assignment.status === 'accepted' ? 'match_closed' : 'no_longer_active');
  }

  let next = updateAssignment(change, assignmentId, {
    releaseRequest: { reason, requestedAt: change.now, refusedAt: null },
  });
  next = addNotification(next, 'release_requested', assignment, assignment.createdBy);
  return addAssignmentAuditEntry(next, 'release_requested', assignment);
}

export function refuseRelease(change: CrewChange, assignmentId: string): CrewChange {
  const assignment = getAssignment(change, assignmentId);
  const { releaseRequest } = assignment;
  if (assignment.status !== 'accepted') throw new DomainError('no_longer_active');
  if (releaseRequest === null) throw new DomainError('not_found');
  if (releaseRequest.refusedAt !== null) return change;

  let next = updateAssignment(change, assignmentId, {
    releaseRequest: { ...releaseRequest, refusedAt: change.now },
  });
  next = addNotification(next, 'release_refused', assignment);
  return addAssignmentAuditEntry(next, 'release_refused', assignment);
}
