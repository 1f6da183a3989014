import { DomainError } from '../common/errors';
import {
  addAssignmentAuditEntry,
  addNotification,
  getAssignment,
  updateAssignment,
  type CrewChange,
} from './crew-change';

/** Accepts a pending offer, unless `displayedVersion` is older than the match. Idempotent. */
export function acceptOffer(
  change: CrewChange,
  assignmentId: string,
  displayedVersion: number = change.match.version,
): CrewChange {
  const offer = getAssignment(change, assignmentId);
  if (offer.status === 'accepted') return change;
  if (offer.status !== 'pending') throw new DomainError('no_longer_active');
  if (displayedVersion < change.match.version) throw new DomainError('match_changed');

  const next = updateAssignment(change, offer.id, {
    status: 'accepted',
    respondedAt: change.now,
    nudgeAt: null,
  });
  // Referees do not see a crewmate's answer, so this entry does not make the whole crew sync.
  const { auditEntries } = addAssignmentAuditEntry(next, 'offer_accepted', offer);
  return { ...next, auditEntries };
}

/** Declines a pending offer and notifies the assigner who sent it. Idempotent. */
export function declineOffer(change: CrewChange, assignmentId: string, reason: string): CrewChange {
  const offer = getAssignment(change, assignmentId);
  if (offer.status === 'declined') return change;
  if (offer.status === 'accepted') throw new DomainError('already_accepted');
  if (offer.status !== 'pending') throw new DomainError('no_longer_active');

  let next = updateAssignment(change, offer.id, {
    status: 'declined',
    respondedAt: change.now,
    declineReason: reason,
    nudgeAt: null,
  });
  next = addNotification(next, 'declined', offer, offer.createdBy);
  return addAssignmentAuditEntry(next, 'offer_declined', offer);
}

/** Records a visit to the detail screen. An edit after `displayedVersion` stays unseen. */
export function markAssignmentSeen(
  change: CrewChange,
  assignmentId: string,
  displayedVersion: number = change.match.version,
): CrewChange {
  const assignment = getAssignment(change, assignmentId);
  const { version } = change.match;
  let next = change;
  if (assignment.openedAt === null) {
    next = updateAssignment(next, assignmentId, { openedAt: change.now });
  }
  if (displayedVersion >= version && assignment.seenMatchVersion < version) {
    next = updateAssignment(next, assignmentId, {
      seenMatchVersion: version,
      seenMatchSnapshot: null,
    });
  }
  return next;
}
