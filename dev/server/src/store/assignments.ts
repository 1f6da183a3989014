import type { AssignmentRecord } from '@centrespot/domain/assignments/types';
import type { Timestamp } from '@centrespot/domain/common/time';
import type { AssignmentFilter, AssignmentRepository } from '@centrespot/server/store/assignments';
import { pick } from 'es-toolkit/object';
import { isAtLeast, isAtMost, isGreaterThan, isOneOf } from './conditions';
import { getReferencedRow, type SharedTables } from './tables';

function isDue({ status, respondBy, nudgeAt }: AssignmentRecord, dueAt: Timestamp): boolean {
  return status === 'pending' && (respondBy <= dueAt || (nudgeAt !== null && nudgeAt <= dueAt));
}

export function createAssignmentRepository({
  assignments,
  users,
}: SharedTables): AssignmentRepository {
  function selectAssignments(filter: AssignmentFilter): AssignmentRecord[] {
    return assignments.select(
      (record) =>
        isOneOf(record.id, filter.ids) &&
        isOneOf(record.matchId, filter.matchIds) &&
        isOneOf(record.refereeId, filter.refereeIds) &&
        isOneOf(record.status, filter.statuses) &&
        isAtLeast(record.kickoffAt, filter.kickoffFrom) &&
        isAtMost(record.kickoffAt, filter.kickoffUntil) &&
        isGreaterThan(record.syncVersion, filter.syncVersionAfter) &&
        (filter.dueAt === undefined || isDue(record, filter.dueAt)),
      { limit: filter.limit, getSortKey: ({ creationIndex }) => creationIndex },
    );
  }

  return {
    list: async (filter) => selectAssignments(filter),

    listCrewRows: async (matchIds) =>
      selectAssignments({ matchIds }).map((record) => ({
        ...pick(record, ['id', 'matchId', 'refereeId', 'role', 'status', 'respondBy']),
        ...pick(getReferencedRow(users, record.refereeId), ['fullName', 'phone', 'sharesPhone']),
      })),

    save: async (records) => assignments.save(records),
  };
}
