import { getNudgeTime, getRescheduledDeadline } from '../assignments/deadline';
import type { AssignmentRecord } from '../assignments/types';
import { DomainError } from '../common/errors';
import { applyPatch, listChangedFields } from '../common/patch';
import type { Timestamp } from '../common/time';
import { canEditMatch } from '../matches/lifecycle';
import { assertDistinctTeams, assertFutureKickoff } from '../matches/match-record';
import type { CreateMatchInput } from '../matches/schemas';
import type { Match, MatchSnapshot } from '../matches/types';
import type { AssignmentNotificationKind } from '../notifications/types';
import {
  addAuditEntry,
  addNotification,
  listActiveAssignments,
  updateAssignment,
  type CrewChange,
} from './crew-change';

export interface MatchEdit extends Partial<CreateMatchInput> {
  /** The version that the edit is based on. */
  version?: number;
}

function rescheduleAssignment(
  assignment: AssignmentRecord,
  kickoffAt: Timestamp,
  now: Timestamp,
): AssignmentRecord {
  if (assignment.status !== 'pending') return { ...assignment, kickoffAt };
  const respondBy = getRescheduledDeadline(assignment, kickoffAt, now);
  const nudgeAt = assignment.nudgeAt === null ? null : getNudgeTime(respondBy, now);
  return { ...assignment, kickoffAt, respondBy, nudgeAt };
}

function rescheduleMatch(change: CrewChange): CrewChange {
  const { match, now } = change;
  assertFutureKickoff(match.kickoffAt, now);
  return {
    ...change,
    match: { ...match, status: 'scheduled', postponeReason: null },
    assignments: change.assignments.map((assignment) =>
      rescheduleAssignment(assignment, match.kickoffAt, now),
    ),
  };
}

function getNotificationKind(fields: (keyof Match)[]): AssignmentNotificationKind | null {
  if (fields.includes('kickoffAt')) return 'kickoff_changed';
  return fields.includes('stadiumId') || fields.includes('notes') ? 'details_changed' : null;
}

/** Applies `edit`, if it differs from the match. `snapshot` describes the match before it. */
export function editMatch(
  change: CrewChange,
  edit: MatchEdit,
  snapshot: MatchSnapshot,
): CrewChange {
  const { version = change.match.version, ...patch } = edit;
  const fields = listChangedFields(change.match, patch);
  if (fields.length === 0) return change;
  if (!canEditMatch(change.match, change.now)) throw new DomainError('match_closed');
  if (version !== change.match.version) throw new DomainError('match_changed');

  const match = applyPatch(change.match, { ...patch, version: version + 1, updatedAt: change.now });
  assertDistinctTeams(match);
  const isRescheduled = fields.includes('kickoffAt');
  let next: CrewChange = { ...change, match };
  if (isRescheduled) next = rescheduleMatch(next);

  const notificationKind = getNotificationKind(fields);
  for (const assignment of listActiveAssignments(next)) {
    const seenMatchSnapshot = assignment.seenMatchSnapshot ?? snapshot;
    next = updateAssignment(next, assignment.id, { seenMatchSnapshot });
    if (notificationKind) next = addNotification(next, notificationKind, assignment);
  }
  const kickoffDetails = { previousKickoffAt: change.match.kickoffAt, kickoffAt: match.kickoffAt };
  const details = isRescheduled ? { fields, ...kickoffDetails } : { fields };
  return addAuditEntry(next, 'match_edited', { details });
}
