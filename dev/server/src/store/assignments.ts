import { toAssignment } from '@centrespot/domain/assignments/referee-view';
import { isAssignmentActive } from '@centrespot/domain/assignments/status';
import type { AssignmentRecord } from '@centrespot/domain/assignments/types';
import type { Timestamp } from '@centrespot/domain/common/time';
import type { AssignmentFilter, AssignmentRepository } from '@centrespot/server/store/assignments';
import { pick } from 'es-toolkit/object';
import { isAtLeast, isAtMost, isOneOf } from './conditions';
import { toMatchView } from './matches';
import { getReferencedRow, type SharedTables } from './tables';

function isDue({ status, respondBy, nudgeAt }: AssignmentRecord, dueAt: Timestamp): boolean {
  return status === 'pending' && (respondBy <= dueAt || (nudgeAt !== null && nudgeAt <= dueAt));
}

export function createAssignmentRepository(tables: SharedTables): AssignmentRepository {
  const { assignments, matches, users } = tables;

  function selectAssignments(filter: AssignmentFilter): AssignmentRecord[] {
    return assignments.select(
      (record) =>
        isOneOf(record.id, filter.ids) &&
        isOneOf(record.matchId, filter.matchIds) &&
        isOneOf(record.refereeId, filter.refereeIds) &&
        isOneOf(record.status, filter.statuses) &&
        isAtLeast(record.kickoffAt, filter.kickoffFrom) &&
        isAtMost(record.kickoffAt, filter.kickoffUntil) &&
        (filter.dueAt === undefined || isDue(record, filter.dueAt)),
      { limit: filter.limit, getSortKey: ({ creationIndex }) => creationIndex },
    );
  }

  return {
    list: async (filter) => selectAssignments(filter),

    listWithMatches: async (filter, now) =>
      selectAssignments(filter).map((record) => ({
        ...toAssignment(record),
        match: toMatchView(tables, getReferencedRow(matches, record.matchId)),
        crewRows: selectAssignments({ matchIds: [record.matchId] })
          .filter((crewmate) => isAssignmentActive(crewmate, now))
          .map((crewmate) => ({
            ...pick(crewmate, ['role', 'status']),
            ...pick(getReferencedRow(users, crewmate.refereeId), [
              'fullName',
              'phone',
              'sharesPhone',
            ]),
          })),
      })),

    save: async (records) => assignments.save(records),
  };
}
