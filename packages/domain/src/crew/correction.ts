import { DomainError } from '../common/errors';
import { canCorrectCrew } from '../matches/lifecycle';
import {
  addAssignmentAuditEntry,
  addNotification,
  getAssignment,
  listActiveAssignments,
  type CrewChange,
} from './crew-change';
import { addAssignment } from './new-assignment';
import type { SlotCorrection } from './schemas';
import { withdrawAssignment } from './withdrawal';

/** Records who officiated a started match. A null `refereeId` means that nobody held the role. */
export function correctCrew(
  change: CrewChange,
  corrections: readonly SlotCorrection[],
  createId: () => string,
): CrewChange {
  if (!canCorrectCrew(change.match, change.now)) throw new DomainError('match_not_played');

  // All withdrawals precede all additions, so that two officials can swap roles.
  let next = change;
  for (const holder of listActiveAssignments(change)) {
    const correction = corrections.find(({ role }) => role === holder.role);
    if (correction && correction.refereeId !== holder.refereeId) {
      next = withdrawAssignment(next, holder.id, 'correction');
    }
  }
  const heldRoles = listActiveAssignments(next).map(({ role }) => role);
  for (const { role, refereeId } of corrections) {
    if (refereeId === null || heldRoles.includes(role)) continue;
    const id = createId();
    next = addAssignment(next, {
      id,
      refereeId,
      role,
      status: 'accepted',
      respondBy: change.match.kickoffAt,
      hasManualDeadline: false,
      nudgeAt: null,
    });
    const assignment = getAssignment(next, id);
    next = addNotification(next, 'corrected', assignment);
    next = addAssignmentAuditEntry(next, 'crew_corrected', assignment);
  }
  return next;
}
