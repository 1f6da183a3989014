import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type Query, type QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { noop } from 'es-toolkit/function';
import { chunkedStorage } from './chunked-storage';
import { SYNC_QUERY_KEY } from './sync-query';

/** Increment when `SyncSnapshot` changes shape. A cache of another version is discarded. */
const CACHE_VERSION = '1';

export interface SyncCache {
  restoreSnapshot(): Promise<void>;
  saveSnapshot(): Promise<void>;
  /** Removes every query from memory and the snapshot from the device. */
  clearAll(): Promise<void>;
}

function isSyncQuery(query: Query): boolean {
  return query.queryHash === hashKey(SYNC_QUERY_KEY) && query.state.data !== undefined;
}

export function createSyncCache(queryClient: QueryClient): SyncCache {
  const persister = createAsyncStoragePersister({
    storage: chunkedStorage,
    key: 'centrespot.sync',
    throttleTime: 0,
  });
  const options = {
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isSyncQuery },
  };
  return {
    // The library deletes an unreadable cache before it rejects, and the next sync is complete.
    restoreSnapshot: () => persistQueryClientRestore(options).catch(noop),
    saveSnapshot: () => persistQueryClientSave(options),
    async clearAll() {
      queryClient.clear();
      // Saving the empty cache supersedes a write that is still queued.
      await persistQueryClientSave(options);
      await persister.removeClient();
    },
  };
}
