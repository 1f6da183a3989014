import { isAssignmentActive } from '@centrespot/domain/assignments/status';
import { ACTIVE_STATUSES } from '@centrespot/domain/assignments/types';
import { createCoveragePredicate } from '@centrespot/domain/availability/coverage';
import type {
  AvailabilityBlock,
  AvailabilityBlockView,
} from '@centrespot/domain/availability/types';
import { getRequired } from '@centrespot/domain/common/lookup';
import type { SystemContext } from '../../services';

/** Adds to each of one referee's `blocks` the upcoming matches that they hold within it. */
export async function attachCoveredAssignments(
  { store, now }: SystemContext,
  refereeId: string,
  blocks: readonly AvailabilityBlock[],
): Promise<AvailabilityBlockView[]> {
  const records = await store.assignments.list({
    refereeIds: [refereeId],
    statuses: ACTIVE_STATUSES,
    kickoffFrom: now,
  });
  const activeRecords = records.filter((record) => isAssignmentActive(record, now));
  const recordByMatchId = new Map(activeRecords.map((record) => [record.matchId, record]));
  const matches = await store.matches.listViews({ ids: [...recordByMatchId.keys()] });
  const heldMatches = matches.map((match) => {
    const { id, role, status, releaseRequest } = getRequired(recordByMatchId, match.id);
    return {
      assignment: { id, role, status, releaseRequest, match },
      isCoveredBy: createCoveragePredicate(match.kickoffAt),
    };
  });
  return blocks.map((block) => ({
    ...block,
    coveredAssignments: heldMatches
      .filter(({ isCoveredBy }) => isCoveredBy(block))
      .map(({ assignment }) => assignment),
  }));
}
