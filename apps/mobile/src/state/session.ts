import { createObservable, type Observable } from '@/shared/observable';
import type { AppServices } from '@/shared/services';
import type { SyncCache } from '@/shared/sync/sync-cache';

export interface Session {
  /** Undefined while it is being read from the device, and null when nobody is signed in. */
  token: Observable<string | null | undefined>;
  /** Resolves once `token` is defined. */
  restoration: Promise<void>;
  /** Whether the server rejected the token. It is false again after the next sign-in. */
  isRevoked: Observable<boolean>;
  /** The route that was open when the server rejected the token. */
  interruptedPath: Observable<string | null>;
  start(token: string): Promise<void>;
  /** Removes the token, the cache and all notifications from the device. It needs no network. */
  end(): Promise<void>;
}

export function createSession(
  { tokenStore, reminderScheduler }: AppServices,
  cache: SyncCache,
): Session {
  const token = createObservable<string | null | undefined>(undefined);
  const isRevoked = createObservable(false);

  /** Each step runs even if another fails. */
  async function clearUserData(): Promise<void> {
    await Promise.allSettled([cache.clearAll(), reminderScheduler.clearNotifications()]);
  }

  async function restoreSession(): Promise<void> {
    // The keystore cannot decrypt an entry that was copied from another device.
    const storedToken = await tokenStore.getToken().catch(() => null);
    if (storedToken !== null) await cache.restoreSnapshot();
    token.setValue(storedToken);
  }

  return {
    token,
    restoration: restoreSession(),
    isRevoked,
    interruptedPath: createObservable<string | null>(null),
    async start(newToken) {
      // The previous sign-out may have been interrupted.
      await clearUserData();
      await tokenStore.setToken(newToken);
      isRevoked.setValue(false);
      token.setValue(newToken);
    },
    async end() {
      token.setValue(null);
      await Promise.all([tokenStore.deleteToken(), clearUserData()]);
    },
  };
}
