import { orderBy, uniqBy } from 'es-toolkit/array';
import { sortByKickoff } from './assignment-lists';
import type { SyncResponse, SyncState } from './types';

function mergeById<Item extends { id: string }>(updates: Item[], existing: Item[] = []): Item[] {
  return uniqBy([...updates, ...existing], ({ id }) => id);
}

/** Applies a delta to `previous`. A complete response replaces it. */
export function applySyncResponse(
  previous: SyncState | undefined,
  response: SyncResponse,
): SyncState {
  const base = response.isComplete ? undefined : previous;
  const assignments = [...response.inbox, ...response.calendar, ...response.history];
  return {
    cursor: response.cursor,
    user: response.user,
    assignments: sortByKickoff(mergeById(assignments, base?.assignments)),
    alerts: orderBy(mergeById(response.alerts, base?.alerts), ['sentAt', 'id'], ['desc']),
    reminders: response.reminders ?? base?.reminders ?? [],
  };
}
