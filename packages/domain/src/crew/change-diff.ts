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

/** Lists the assignments that must be written and sent in their referees' next sync. */
export function listAffectedAssignments(change: CrewChange): AssignmentRecord[] {
  return change.assignments.filter(
    (assignment) => change.affectsWholeCrew || !change.stored.assignments.includes(assignment),
  );
}

/** Lists the active assignments that occupy a future time which they did not occupy before. */
export function listNewBookings(change: CrewChange): AssignmentRecord[] {
  if (change.match.kickoffAt <= change.now) return [];
  return isKickoffModified(change) ? listActiveAssignments(change) : listNewAssignments(change);
}

/** Lists the assignments whose reminders must be deleted and built again. */
export function listAssignmentsWithStaleReminders(change: CrewChange): AssignmentRecord[] {
  const isScheduleModified =
    isKickoffModified(change) || change.match.status !== change.stored.match.status;
  return change.assignments.filter((assignment) => {
    const wasAccepted = findStoredAssignment(change, assignment)?.status === 'accepted';
    const isAccepted = assignment.status === 'accepted';
    return wasAccepted !== isAccepted || (isAccepted && isScheduleModified);
  });
}
