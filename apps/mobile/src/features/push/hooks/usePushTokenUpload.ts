import { profileEndpoints } from '@centrespot/domain/users/endpoints';
import { noop } from 'es-toolkit/function';
import { useEffect } from 'react';
import { useRuntime } from '@/providers/runtime-context';
import { getSyncSnapshot } from '@/shared/sync/sync-query';
import { useIsOnline } from '@/state/useIsOnline';
import { usePushToken } from './usePushToken';

/** Stores this device's push token on the server. A failed upload is repeated once online. */
export function usePushTokenUpload(): void {
  const { api, queryClient } = useRuntime();
  const pushToken = usePushToken().data;
  const isOnline = useIsOnline();

  // The stored token is no dependency: two devices of one user would overwrite each other forever.
  useEffect(() => {
    if (!pushToken || !isOnline || pushToken === getSyncSnapshot(queryClient)?.user.pushToken)
      return;
    api.call(profileEndpoints.updateProfile, { body: { pushToken } }).catch(noop);
  }, [api, queryClient, pushToken, isOnline]);
}
