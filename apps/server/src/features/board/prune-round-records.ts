import { getShiftedDate } from '@centrespot/domain/availability/local-date';
import { addDuration, DAY_MS } from '@centrespot/domain/common/time';
import type { SystemContext } from '../../services';

const RETENTION_DAYS = 30;

/** Deletes old proposals, the drafts of past matches, and availability blocks that have ended. */
export async function pruneRoundRecords({ store, now }: SystemContext): Promise<void> {
  const cutoff = addDuration(now, -RETENTION_DAYS * DAY_MS);
  await store.proposals.deleteCreatedBefore(cutoff);
  await store.drafts.delete({ kickoffBefore: cutoff });
  await store.availability.delete({ endDateBefore: getShiftedDate(now, -RETENTION_DAYS) });
}
