import { SECOND_MS } from '@centrespot/domain/common/time';
import { QueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '@/shared/api/api-client';
import { getDeviceLanguage, i18n } from '@/shared/i18n/i18n';
import { createObservable, type Observable } from '@/shared/observable';
import { buildLocalReminders } from '@/shared/push/notification-content';
import type { AppServices } from '@/shared/services';
import { createSyncCache } from '@/shared/sync/sync-cache';
import {
  createSyncQuery,
  getSyncSnapshot,
  subscribeToSnapshots,
  type SyncSnapshot,
} from '@/shared/sync/sync-query';
import { createSession, type Session } from '@/state/session';

/** The app without its screens. A background sync runs on this alone. */
export interface Runtime {
  services: AppServices;
  api: ApiClient;
  queryClient: QueryClient;
  syncQuery: UseQueryOptions<SyncSnapshot>;
  session: Session;
  /** False from a lost network or a failed request until the server next answers. */
  isOnline: Observable<boolean>;
}

function createQueryClient(): QueryClient {
  // The API client does the retrying, and an attempt is how it learns that the server is back.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: 10 * SECOND_MS },
      mutations: { networkMode: 'always' },
    },
  });
}

function applyLanguage(snapshot: SyncSnapshot | undefined): void {
  const language =
    snapshot?.user.language ?? getDeviceLanguage() ?? snapshot?.association.language ?? 'en';
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

export function createRuntime(services: AppServices): Runtime {
  const queryClient = createQueryClient();
  const cache = createSyncCache(queryClient);
  const session = createSession(services, cache);
  const isOnline = createObservable(true);
  const api = createApiClient(services, {
    getToken: () => session.token.getValue() ?? null,
    onReachabilityChange: isOnline.setValue,
    onTokenRejected(token) {
      // A late response to the previous user's request must not sign out the current user.
      if (token === null || token !== session.token.getValue()) return;
      session.isRevoked.setValue(true);
      void session.end();
    },
  });

  services.onNetworkChange((isConnected) => {
    if (!isConnected) isOnline.setValue(false);
    else if (!isOnline.getValue()) void queryClient.invalidateQueries();
  });
  session.token.subscribe(() =>
    applyLanguage(session.token.getValue() ? getSyncSnapshot(queryClient) : undefined),
  );
  subscribeToSnapshots(queryClient, (snapshot) => {
    applyLanguage(snapshot);
    void cache.saveSnapshot();
    void services.reminderScheduler.replaceReminders(
      buildLocalReminders(snapshot, snapshot.syncedAt),
    );
  });

  return {
    services,
    api,
    queryClient,
    syncQuery: createSyncQuery(api, queryClient),
    session,
    isOnline,
  };
}
