import { isAssignmentActive } from '../assignments/status';
import type { AssignmentRecord } from '../assignments/types';
import type { AuditAction, AuditDetails, AuditDraft } from '../audit/types';
import { requireFirst } from '../common/errors';
import type { Timestamp } from '../common/time';
import type { Match } from '../matches/types';
import type { AssignmentNotificationKind, NotificationDraft } from '../notifications/types';

export interface MatchCrew {
  match: Match;
  /** Every assignment of the match, ended ones included, in creation order. */
  assignments: readonly AssignmentRecord[];
}

/**
 * The unit of work for one match: its new state and the side effects that lead there.
 * Each rule takes a `CrewChange` and returns a new one; the server commits the last.
 */
export interface CrewChange extends MatchCrew {
  /** The state in the store. An unmodified match or assignment keeps its object identity. */
  stored: MatchCrew;
  /** Null for timed work. */
  actorId: string | null;
  now: Timestamp;
  notifications: readonly NotificationDraft[];
  auditEntries: readonly AuditDraft[];
  /** Whether every assignment must be synced again, as opposed to the modified ones only. */
  affectsWholeCrew: boolean;
}

export function getAssignment(crew: MatchCrew, assignmentId: string): AssignmentRecord {
  return requireFirst(crew.assignments.filter(({ id }) => id === assignmentId));
}

export function listActiveAssignments(change: CrewChange): AssignmentRecord[] {
  return change.assignments.filter((assignment) => isAssignmentActive(assignment, change.now));
}

export function updateAssignment(
  change: CrewChange,
  assignmentId: string,
  patch: Partial<AssignmentRecord>,
): CrewChange {
  const assignments = change.assignments.map((assignment) =>
    assignment.id === assignmentId ? { ...assignment, ...patch } : assignment,
  );
  return { ...change, assignments };
}

/** Makes the whole crew sync again, for a change stored elsewhere, such as a renamed stadium. */
export function markCrewAffected(change: CrewChange): CrewChange {
  return { ...change, affectsWholeCrew: true };
}

/** Adds a notification about `assignment`, by default to its referee. */
export function addNotification(
  change: CrewChange,
  kind: AssignmentNotificationKind,
  assignment: AssignmentRecord,
  userId: string = assignment.refereeId,
): CrewChange {
  const { kickoffAt } = change.match;
  const notification: NotificationDraft = { kind, userId, assignmentId: assignment.id, kickoffAt };
  return { ...change, notifications: [...change.notifications, notification] };
}

export function addAuditEntry(
  change: CrewChange,
  action: AuditAction,
  fields: Partial<Omit<AuditDraft, 'action' | 'matchId'>> = {},
): CrewChange {
  const entry: AuditDraft = {
    action,
    occurredAt: change.now,
    actorId: change.actorId,
    matchId: change.match.id,
    userId: null,
    details: {},
    ...fields,
  };
  return { ...change, auditEntries: [...change.auditEntries, entry], affectsWholeCrew: true };
}

export function addAssignmentAuditEntry(
  change: CrewChange,
  action: AuditAction,
  { refereeId, role }: AssignmentRecord,
  details: AuditDetails = {},
): CrewChange {
  return addAuditEntry(change, action, { userId: refereeId, details: { role, ...details } });
}
