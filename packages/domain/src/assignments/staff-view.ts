import type { Timestamp } from '../common/time';
import type { NotificationRecord } from '../notifications/types';
import type { User } from '../users/types';
import { toAssignment } from './referee-view';
import { getAssignmentStatus } from './status';
import {
  CREW_ROLES,
  type Assignment,
  type AssignmentRecord,
  type CrewRole,
  type CrewRow,
  type CrewSlotSummary,
  type Receipt,
  type StaffAssignment,
} from './types';

/**
 * Returns the latest assignment of `role`, given `assignments` in creation order. A slot is only
 * offered while it is free, so an active assignment is always the latest.
 */
export function findLatestAssignment<Row extends Pick<Assignment, 'role'>>(
  assignments: readonly Row[],
  role: CrewRole,
): Row | undefined {
  return assignments.findLast((assignment) => assignment.role === role);
}

export function summarizeCrew(crewRows: readonly CrewRow[], now: Timestamp): CrewSlotSummary[] {
  return CREW_ROLES.flatMap((role) => {
    const row = findLatestAssignment(crewRows, role);
    if (!row) return [];
    const status = getAssignmentStatus(row, now);
    return { role, status, refereeId: row.refereeId, fullName: row.fullName };
  });
}

/** `notifications` is ordered by sequence. Automatic repeats do not restart a receipt. */
function buildReceipt(
  assignment: Assignment,
  notifications: readonly NotificationRecord[],
): Receipt {
  const latest = notifications.findLast(
    ({ assignmentId, userId, kind }) =>
      assignmentId === assignment.id &&
      userId === assignment.refereeId &&
      kind !== 'reminder' &&
      kind !== 'nudge',
  );
  return {
    sentAt: latest?.createdAt ?? assignment.createdAt,
    mailStatus: latest?.mailStatus ?? null,
    mailedAt: latest?.mailedAt ?? null,
    mailError: latest?.mailError ?? null,
    deliveredAt: latest?.deliveredAt ?? null,
  };
}

export function toStaffAssignment(
  record: AssignmentRecord,
  { fullName, email, phone, category, active }: User,
  notifications: readonly NotificationRecord[],
  now: Timestamp,
): StaffAssignment {
  return {
    ...toAssignment(record),
    status: getAssignmentStatus(record, now),
    referee: { fullName, email, phone, category, active },
    receipt: buildReceipt(record, notifications),
  };
}
