import { hasOpenReleaseRequest, isAssignmentActive } from '../assignments/status';
import type { WithdrawalCause } from '../assignments/types';
import { DomainError } from '../common/errors';
import type { AssignmentNotificationKind } from '../notifications/types';
import {
  addAssignmentAuditEntry,
  addNotification,
  getAssignment,
  listActiveAssignments,
  updateAssignment,
  type CrewChange,
} from './crew-change';

const NOTIFICATION_KIND_BY_CAUSE: Record<WithdrawalCause, AssignmentNotificationKind> = {
  staff: 'withdrawn',
  deactivation: 'withdrawn',
  release: 'released',
  cancellation: 'cancelled',
  postponement: 'postponed',
  correction: 'corrected',
};

/** Withdraws an active assignment. Without a `cause`, it grants an open release request. */
export function withdrawAssignment(
  change: CrewChange,
  assignmentId: string,
  cause?: WithdrawalCause,
): CrewChange {
  const assignment = getAssignment(change, assignmentId);
  if (assignment.status === 'withdrawn') return change;
  if (!isAssignmentActive(assignment, change.now)) throw new DomainError('no_longer_active');

  const withdrawalCause = cause ?? (hasOpenReleaseRequest(assignment) ? 'release' : 'staff');
  let next = updateAssignment(change, assignmentId, {
    status: 'withdrawn',
    withdrawalCause,
    nudgeAt: null,
  });
  next = addNotification(next, NOTIFICATION_KIND_BY_CAUSE[withdrawalCause], assignment);
  return addAssignmentAuditEntry(next, 'assignment_withdrawn', assignment, { withdrawalCause });
}

export function withdrawCrew(change: CrewChange, cause: WithdrawalCause): CrewChange {
  let next = change;
  for (const { id } of listActiveAssignments(change)) next = withdrawAssignment(next, id, cause);
  return next;
}

/** Withdraws the referee's pending offer and, if `includesAccepted`, a future accepted one. */
export function withdrawDeactivatedReferee(
  change: CrewChange,
  refereeId: string,
  includesAccepted: boolean,
): CrewChange {
  const assignment = listActiveAssignments(change).find((active) => active.refereeId === refereeId);
  if (!assignment) return change;
  const isWithdrawn =
    assignment.status === 'pending' || (includesAccepted && change.now < change.match.kickoffAt);
  return isWithdrawn ? withdrawAssignment(change, assignment.id, 'deactivation') : change;
}
