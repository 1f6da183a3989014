import { associationEndpoints } from '@centrespot/domain/association/endpoints';
import type { Association } from '@centrespot/domain/association/types';
import { HOUR_MS, type Timestamp } from '@centrespot/domain/common/time';
import { syncEndpoints } from '@centrespot/domain/sync/endpoints';
import { applySyncResponse } from '@centrespot/domain/sync/merge';
import type { SyncState } from '@centrespot/domain/sync/types';
import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/api-client';

/** Everything that the app shows offline. It is the only query that is persisted. */
export interface SyncSnapshot extends SyncState {
  association: Association;
  /** By the server's clock. */
  syncedAt: Timestamp;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
}

export const SYNC_QUERY_KEY = ['sync'];

export function getSyncSnapshot(queryClient: QueryClient): SyncSnapshot | undefined {
  return queryClient.getQueryData(SYNC_QUERY_KEY);
}

export function createSyncQuery(
  api: ApiClient,
  queryClient: QueryClient,
): UseQueryOptions<SyncSnapshot> {
  let associationFetchedAtMs = 0;

  async function getAssociation(cachedAssociation: Association | undefined): Promise<Association> {
    if (cachedAssociation && Date.now() - associationFetchedAtMs < HOUR_MS)
      return cachedAssociation;
    const association = await api.call(associationEndpoints.getAssociation, {});
    associationFetchedAtMs = Date.now();
    return association;
  }

  async function fetchSnapshot(): Promise<SyncSnapshot> {
    const previous = getSyncSnapshot(queryClient);
    const [response, association] = await Promise.all([
      api.call(syncEndpoints.getSync, { query: { since: previous?.cursor } }),
      getAssociation(previous?.association),
    ]);
    return {
      // Read again, because an alert may have arrived on the event stream in the meantime.
      ...applySyncResponse(getSyncSnapshot(queryClient), response),
      association,
      syncedAt: response.serverTime,
      clockOffsetMs: Date.parse(response.serverTime) - Date.now(),
    };
  }

  return { queryKey: SYNC_QUERY_KEY, queryFn: fetchSnapshot, gcTime: Infinity };
}

/** Calls `listener` whenever a sync or a received alert has produced a new snapshot. */
export function subscribeToSnapshots(
  queryClient: QueryClient,
  listener: (snapshot: SyncSnapshot) => void,
): void {
  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const snapshot = getSyncSnapshot(queryClient);
    if (snapshot && event.query.state.data === snapshot) listener(snapshot);
  });
}
