import { toRefereeAssignment } from '@centrespot/domain/assignments/referee-view';
import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import type { Timestamp } from '@centrespot/domain/common/time';
import type { SystemContext } from '../../services';
import type { AssignmentFilter, AssignmentWithMatch } from '../../store/assignments';

export function toRefereeAssignments(
  rows: readonly AssignmentWithMatch[],
  now: Timestamp,
): RefereeAssignment[] {
  return rows.map((row) => toRefereeAssignment(row, row.match, row.crewRows, now));
}

/** Lists assignments, in no particular order, as the referee of each may read them. */
export async function listRefereeAssignments(
  { store, now }: SystemContext,
  filter: Omit<AssignmentFilter, 'limit'>,
): Promise<RefereeAssignment[]> {
  return toRefereeAssignments(await store.assignments.listWithMatches(filter, now), now);
}
