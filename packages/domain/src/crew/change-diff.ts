import type { AssignmentRecord } from '../assignments/types';
import { listActiveAssignments, type CrewChange } from './crew-change';

function findStoredAssignment(
  change: CrewChange,
  assignment: AssignmentRecord,
): AssignmentRecord | undefined {
  return change.stored.assignments.find(({ id }) => id === assignment.id);
}

export function isMatchModified(change: CrewChange): boolean {
  return change.match !== change.stored.match;
}

export function isKickoffModified(change: CrewChange): boolean {
  return change.match.kickoffAt !== change.stored.match.kickoffAt;
}

export function listNewAssignments(change: CrewChange): AssignmentRecord[] {
  return change.assignments.filter((assignment) => !findStoredAssignment(change, assignment));
}

function wasAccepted(change: CrewChange, assignment: AssignmentRecord): boolean {
  return findStoredAssignment(change, assignment)?.status === 'accepted';
}

/**
 * Lists the assignments that must be written and sent in their referees' next sync. An acceptance
 * affects the crewmates who have accepted too, because it can reveal a phone number to them.
 */
export function listAffectedAssignments(change: CrewChange): AssignmentRecord[] {
  const hasNewAcceptance = change.assignments.some(
    (assignment) => assignment.status === 'accepted' && !wasAccepted(change, assignment),
  );
  return change.assignments.filter(
    (assignment) =>
      change.affectsWholeCrew ||
      !change.stored.assignments.includes(assignment) ||
      (hasNewAcceptance && assignment.status === 'accepted'),
  );
}

/** Lists the active assignments that occupy a future time which they did not occupy before. */
export function listNewBookings(change: CrewChange): AssignmentRecord[] {
  if (change.match.kickoffAt <= change.now) return [];
  return isKickoffModified(change) ? listActiveAssignments(change) : listNewAssignments(change);
}

/** Lists the assignments whose reminders must be built again. */
export function listAssignmentsWithStaleReminders(change: CrewChange): AssignmentRecord[] {
  const isScheduleModified =
    isKickoffModified(change) || change.match.status !== change.stored.match.status;
  return change.assignments.filter((assignment) => {
    const isAccepted = assignment.status === 'accepted';
    return wasAccepted(change, assignment) !== isAccepted || (isAccepted && isScheduleModified);
  });
}

/** Lists the ids of the assignments whose stored reminders must be deleted. */
export function listIdsWithObsoleteReminders(change: CrewChange): string[] {
  return listAssignmentsWithStaleReminders(change)
    .filter((assignment) => wasAccepted(change, assignment))
    .map(({ id }) => id);
}
