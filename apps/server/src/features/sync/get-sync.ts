import { requireFirst } from '@centrespot/domain/common/errors';
import { partitionAssignments } from '@centrespot/domain/sync/assignment-lists';
import type { SyncResponse } from '@centrespot/domain/sync/types';
import { toUser } from '@centrespot/domain/users/user-record';
import type { Services, UseCaseContext } from '../../services';
import type { Caller } from '../../store/sessions';
import type { SyncRows } from '../../store/sync';
import { toRefereeAssignments } from '../assignments/referee-assignments';
import { expireOverdueOffers } from '../crew/due-transitions';
import { readCompleteSyncRows } from './history-cache';

export interface SyncResult {
  response: SyncResponse;
  /** The remainder of `response.history`, which is most of a complete response. */
  compressedHistory?: Uint8Array | null;
}

function buildResponse(
  { actor, now }: UseCaseContext,
  { assignments = [], alerts = [], reminders }: Partial<SyncRows>,
): SyncResponse {
  const { inbox, calendar, history } = partitionAssignments(toRefereeAssignments(assignments, now));
  return {
    serverTime: now,
    // This version was read before any other row. A change that commits during the request has a
    // greater one, so the next delta includes it.
    cursor: String(actor.syncVersion),
    isComplete: false,
    user: toUser(actor),
    inbox,
    calendar,
    history,
    alerts,
    reminders,
  };
}

async function readComplete(context: UseCaseContext): Promise<SyncResult> {
  const rows = await readCompleteSyncRows(context, context.actor.id);
  const response = { ...buildResponse(context, rows), isComplete: true };
  return { response, compressedHistory: rows.compressedHistory };
}

async function readDelta(context: UseCaseContext, since: number): Promise<SyncResponse> {
  const { store, actor, now } = context;
  if (since === actor.syncVersion) return buildResponse(context, {});
  const includesReminders = since < actor.reminderSyncVersion;
  const { assignments, alerts, reminders } = await store.sync.readDelta({
    userId: actor.id,
    syncVersionAfter: since,
    includesReminders,
    now,
  });
  return buildResponse(context, {
    assignments,
    alerts,
    reminders: includesReminders ? reminders : undefined,
  });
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
  const context = { store, actor, now };
  if (cursor === undefined) return readComplete(context);
  const since = Number(cursor);
  // A cursor outside this range comes from before a restore from backup.
  if (since < actor.minSyncCursor || since > actor.syncVersion) return readComplete(context);
  return { response: await readDelta(context, since) };
}
