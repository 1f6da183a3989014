import { requireFirst } from '@centrespot/domain/common/errors';
import type { Reminder } from '@centrespot/domain/reminders/types';
import { partitionAssignments } from '@centrespot/domain/sync/assignment-lists';
import type { SyncResponse } from '@centrespot/domain/sync/types';
import { toUser } from '@centrespot/domain/users/user-record';
import type { Services, UseCaseContext } from '../../services';
import type { HistoryCache } from '../../store/history-caches';
import type { Caller } from '../../store/sessions';
import { listRefereeAssignments } from '../assignments/referee-assignments';
import { expireOverdueOffers } from '../crew/due-transitions';
import { findHistoryCache } from './history-cache';

export interface SyncResult {
  response: SyncResponse;
  /** The remainder of `response.history`, which is most of a complete response. */
  historyCache?: HistoryCache;
}

async function listReminders({ store, actor }: UseCaseContext): Promise<Reminder[]> {
  const records = await store.reminders.list({ refereeIds: [actor.id] });
  return records.map(({ refereeId, ...reminder }) => reminder);
}

/**
 * The cursor is the `syncVersion` that was read before any other row. A change that commits during
 * the request has a greater version, so the next delta includes it.
 */
async function readChanges(
  context: UseCaseContext,
  since: number | undefined,
): Promise<SyncResult> {
  const { store, actor, now } = context;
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

  const syncVersionAfter = isComplete ? undefined : since;
  const historyCache = isComplete ? await findHistoryCache(store, actor.id) : undefined;
  const kickoffFrom = historyCache?.kickoffBefore;
  const [assignments, alerts, reminders] = await Promise.all([
    listRefereeAssignments(context, { refereeIds: [actor.id], syncVersionAfter, kickoffFrom }),
    store.alerts.listReceived(actor.id, syncVersionAfter),
    isComplete || since < actor.reminderSyncVersion ? listReminders(context) : undefined,
  ]);
  return {
    response: { ...response, ...partitionAssignments(assignments), alerts, reminders },
    historyCache,
  };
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
