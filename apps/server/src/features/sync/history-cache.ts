import { addDuration, DAY_MS, getEarlierTimestamp } from '@centrespot/domain/common/time';
import { COMPLETION_DELAY_MS } from '@centrespot/domain/matches/lifecycle';
import { partitionAssignments } from '@centrespot/domain/sync/assignment-lists';
import type { UserRecord } from '@centrespot/domain/users/types';
import manifest from '../../../package.json' with { type: 'json' };
import type { Services, SystemContext } from '../../services';
import type { CompleteSyncRows } from '../../store/sync';
import { listRefereeAssignments } from '../assignments/referee-assignments';
import { compressHistoryItems } from './sync-json';

/** A fresh cache is rebuilt after this time, to include the matches played since. */
export const HISTORY_CACHE_LIFETIME_MS = 7 * DAY_MS;
const BATCH_SIZE = 50;

export function readCompleteSyncRows(
  { store, now }: SystemContext,
  userId: string,
): Promise<CompleteSyncRows> {
  return store.sync.readComplete(userId, manifest.version, now);
}

/** Takes no lock: a concurrent change exceeds `referee.syncVersion`, which makes the cache stale. */
async function buildHistoryCache(context: SystemContext, referee: UserRecord): Promise<void> {
  const { store, now } = context;
  const { inbox, calendar, history } = partitionAssignments(
    await listRefereeAssignments(context, { refereeIds: [referee.id] }),
  );
  // After downtime, a past match is in `inbox` or `calendar` until its transitions are applied.
  const kickoffBefore = [...inbox, ...calendar]
    .map(({ match }) => match.kickoffAt)
    .reduce(getEarlierTimestamp, addDuration(now, -COMPLETION_DELAY_MS));
  const assignments = history.filter(({ match }) => match.kickoffAt < kickoffBefore);
  await store.historyCaches.save({
    refereeId: referee.id,
    serverVersion: manifest.version,
    syncVersion: referee.syncVersion,
    kickoffBefore,
    assignmentIds: assignments.map(({ id }) => id),
    compressedItems: await compressHistoryItems(assignments),
    createdAt: now,
  });
}

export async function buildMissingHistoryCaches({
  store,
  clock,
}: Pick<Services, 'store' | 'clock'>): Promise<boolean> {
  const ids = await store.historyCaches.listUncachedRefereeIds(BATCH_SIZE);
  for (const referee of await store.users.list({ ids })) {
    await buildHistoryCache({ store, now: clock.getNow() }, referee);
  }
  return ids.length > 0;
}

export async function pruneHistoryCaches({ store, now }: SystemContext): Promise<void> {
  await store.historyCaches.deleteCreatedBefore(addDuration(now, -HISTORY_CACHE_LIFETIME_MS));
  await store.historyCaches.deleteStale(manifest.version);
}
