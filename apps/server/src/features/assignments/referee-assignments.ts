import { toRefereeAssignment } from '@centrespot/domain/assignments/referee-view';
import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import type { SystemContext } from '../../services';
import type { AssignmentFilter } from '../../store/assignments';

/** Lists assignments, in no particular order, as the referee of each may read them. */
export async function listRefereeAssignments(
  { store, now }: SystemContext,
  filter: Omit<AssignmentFilter, 'limit'>,
): Promise<RefereeAssignment[]> {
  const rows = await store.assignments.listWithMatches(filter, now);
  return rows.map((row) => toRefereeAssignment(row, row.match, row.crewRows, now));
}
