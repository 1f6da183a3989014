import { toRefereeAssignment } from '@centrespot/domain/assignments/referee-view';
import type { AssignmentRecord, RefereeAssignment } from '@centrespot/domain/assignments/types';
import { getRequired, indexById } from '@centrespot/domain/common/lookup';
import { groupBy, uniq } from 'es-toolkit/array';
import type { SystemContext } from '../../services';

/** Attaches to each record its match and the crew, as the record's referee may read them. */
export async function loadRefereeAssignments(
  { store, now }: SystemContext,
  records: readonly AssignmentRecord[],
): Promise<RefereeAssignment[]> {
  if (records.length === 0) return [];
  const matchIds = uniq(records.map(({ matchId }) => matchId));
  const [matches, crewRows] = await Promise.all([
    store.matches.listViews({ ids: matchIds }),
    store.assignments.listCrewRows(matchIds),
  ]);
  const matchById = indexById(matches);
  const rowsByMatchId = groupBy(crewRows, ({ matchId }) => matchId);
  return records.map((record) =>
    toRefereeAssignment(
      record,
      getRequired(matchById, record.matchId),
      rowsByMatchId[record.matchId] ?? [],
      now,
    ),
  );
}
