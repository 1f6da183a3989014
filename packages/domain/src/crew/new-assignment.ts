import type { AssignmentRecord } from '../assignments/types';
import { createFieldError, DomainError } from '../common/errors';
import type { User } from '../users/types';
import { listNewAssignments } from './change-diff';
import { listActiveAssignments, type CrewChange } from './crew-change';

type NewAssignmentFields = Pick<
  AssignmentRecord,
  'id' | 'refereeId' | 'role' | 'status' | 'respondBy' | 'hasManualDeadline' | 'nudgeAt'
>;

/** Adds an active assignment. This is the only place that does, so it holds both crew limits. */
export function addAssignment(change: CrewChange, fields: NewAssignmentFields): CrewChange {
  if (change.actorId === null) throw new Error('addAssignment requires a non-null change.actorId');
  const activeAssignments = listActiveAssignments(change);
  if (activeAssignments.some(({ role }) => role === fields.role)) {
    throw new DomainError('slot_taken');
  }
  if (activeAssignments.some(({ refereeId }) => refereeId === fields.refereeId)) {
    throw new DomainError('duplicate', { fields: { crew: { key: 'refereeTwice' } } });
  }
  const assignment: AssignmentRecord = {
    matchId: change.match.id,
    respondedAt: null,
    declineReason: null,
    seenMatchVersion: change.match.version,
    seenMatchSnapshot: null,
    createdBy: change.actorId,
    createdAt: change.now,
    openedAt: null,
    withdrawalCause: null,
    releaseRequest: null,
    creationIndex: change.assignments.length,
    kickoffAt: change.match.kickoffAt,
    syncVersion: 0,
    ...fields,
  };
  return { ...change, assignments: [...change.assignments, assignment] };
}

/** An offer needs an active referee. A correction can credit one who has since left. */
export function assertAppointableReferees(
  change: CrewChange,
  userById: ReadonlyMap<string, Pick<User, 'role' | 'active' | 'fullName'>>,
): void {
  for (const { refereeId, status } of listNewAssignments(change)) {
    const user = userById.get(refereeId);
    if (user?.role !== 'referee') throw createFieldError('crew', 'unknownReferee');
    if (status === 'pending' && !user.active) {
      throw createFieldError('crew', 'inactiveReferee', { name: user.fullName });
    }
  }
}
