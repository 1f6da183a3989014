import { requireFirst } from '@centrespot/domain/common/errors';
import { partitionAssignments } from '@centrespot/domain/sync/assignment-lists';
import type { SyncResponse } from '@centrespot/domain/sync/types';
import { toUser } from '@centrespot/domain/users/user-record';
import type { Services, UseCaseContext } from '../../services';
import type { HistoryCache } from '../../store/history-caches';
import type { Caller } from '../../store/sessions';
import { toRefereeAssignments } from '../assignments/referee-assignments';
import { expireOverdueOffers } from '../crew/due-transitions';
import { findHistoryCache } from './history-cache';

export interface SyncResult {
  response: SyncResponse;
  /** The remainder of `response.history`, which is most of a complete response. */
  historyCache?: HistoryCache;
}

/**
 * The cursor is the `syncVersion` that was read before any other row. A change that commits during
 * the request has a greater version, so the next delta includes it.
 */
async function readChanges(
  { store, actor, now }: UseCaseContext,
  since: number | undefined,
): Promise<SyncResult> {
  // A cursor outside this range comes from before a restore from backup.
  const isComplete =
    since === undefined || since < actor.minSyncCursor || since > actor.syncVersion;
  const response: SyncResponse = {
    serverTime: now,
    cursor: String(actor.syncVersion),
    isComplete,
    user: toUser(actor),
    inbox: [],
    calendar: [],
    history: [],
    alerts: [],
  };
  if (since === actor.syncVersion) return { response };

  const historyCache = isComplete ? await findHistoryCache(store, actor.id) : undefined;
  const includesReminders = isComplete || since < actor.reminderSyncVersion;
  const { assignments, alerts, reminders } = await store.sync.read(
    {
      userId: actor.id,
      syncVersionAfter: isComplete ? undefined : since,
      kickoffFrom: historyCache?.kickoffBefore,
      includesReminders,
    },
    now,
  );
  Object.assign(response, partitionAssignments(toRefereeAssignments(assignments, now)), {
    alerts,
    reminders: includesReminders ? reminders : undefined,
  });
  return { response, historyCache };
}

export async function getSync(
  services: Services,
  caller: Caller,
  cursor: string | undefined,
): Promise<SyncResult> {
  const { store, clock } = services;
  const now = clock.getNow();
  let actor = caller.user;
  if (caller.earliestDeadline !== null && caller.earliestDeadline <= now) {
    await expireOverdueOffers(services, actor.id);
    actor = requireFirst(await store.users.list({ ids: [actor.id] }));
  }
  return readChanges({ store, actor, now }, cursor === undefined ? undefined : Number(cursor));
}
