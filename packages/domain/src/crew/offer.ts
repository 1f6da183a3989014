import { assertManualDeadline, getDefaultDeadline, getNudgeTime } from '../assignments/deadline';
import { hasUnseenKickoff, isAssignmentActive } from '../assignments/status';
import type { AssignmentRecord } from '../assignments/types';
import { DomainError } from '../common/errors';
import type { Timestamp } from '../common/time';
import { canOfferMatch } from '../matches/lifecycle';
import type { Match } from '../matches/types';
import type { AssignmentNotificationKind } from '../notifications/types';
import {
  addAssignmentAuditEntry,
  addNotification,
  getAssignment,
  listActiveAssignments,
  type CrewChange,
} from './crew-change';
import { addAssignment } from './new-assignment';
import type { SlotRequest } from './schemas';
import { withdrawAssignment } from './withdrawal';

function isReplacementOf(slot: SlotRequest, holder: AssignmentRecord): boolean {
  const isStatusExpected =
    slot.replacesStatus === undefined || slot.replacesStatus === holder.status;
  return slot.role === holder.role && slot.replaces === holder.id && isStatusExpected;
}

type DeadlineFields = Pick<AssignmentRecord, 'respondBy' | 'hasManualDeadline' | 'nudgeAt'>;

function getDeadlineFields({ match, now }: CrewChange, manualDeadline?: Timestamp): DeadlineFields {
  const respondBy = manualDeadline ?? getDefaultDeadline(now, match.kickoffAt, now);
  return {
    respondBy,
    hasManualDeadline: manualDeadline !== undefined,
    nudgeAt: getNudgeTime(respondBy, now),
  };
}

function addOffer(
  change: CrewChange,
  id: string,
  { role, refereeId }: SlotRequest,
  deadlineFields: DeadlineFields,
): CrewChange {
  const next = addAssignment(change, { id, refereeId, role, status: 'pending', ...deadlineFields });
  const offer = getAssignment(next, id);
  return addAssignmentAuditEntry(addNotification(next, 'offer', offer), 'offer_sent', offer);
}

/** Offers each requested slot, except those that the same referee already holds. */
export function offerSlots(
  change: CrewChange,
  request: { crew: readonly SlotRequest[]; respondBy?: Timestamp },
  createId: () => string,
): CrewChange {
  if (!canOfferMatch(change.match, change.now)) throw new DomainError('match_closed');
  if (request.respondBy !== undefined) {
    assertManualDeadline(request.respondBy, change.match.kickoffAt, change.now);
  }
  const holders = listActiveAssignments(change);
  const newSlots = request.crew.filter(
    (slot) =>
      !holders.some(({ role, refereeId }) => role === slot.role && refereeId === slot.refereeId),
  );

  // All withdrawals precede all offers, so that two officials can swap roles in one request.
  let next = change;
  for (const holder of holders) {
    if (newSlots.some((slot) => isReplacementOf(slot, holder))) {
      next = withdrawAssignment(next, holder.id);
    }
  }
  const deadlineFields = getDeadlineFields(change, request.respondBy);
  for (const slot of newSlots) next = addOffer(next, createId(), slot, deadlineFields);
  return next;
}

function getResendKind(assignment: AssignmentRecord, match: Match): AssignmentNotificationKind {
  if (assignment.status === 'pending') return 'offer';
  if (hasUnseenKickoff(assignment, match)) return 'kickoff_changed';
  return assignment.seenMatchSnapshot === null ? 'confirmation' : 'details_changed';
}

export function resendAssignment(change: CrewChange, assignmentId: string): CrewChange {
  const assignment = getAssignment(change, assignmentId);
  if (!isAssignmentActive(assignment, change.now)) throw new DomainError('no_longer_active');
  if (!canOfferMatch(change.match, change.now)) throw new DomainError('match_closed');
  const next = addNotification(change, getResendKind(assignment, change.match), assignment);
  return addAssignmentAuditEntry(next, 'assignment_resent', assignment);
}
