import { authEndpoints } from '@centrespot/domain/auth/endpoints';
import { noop } from 'es-toolkit/function';
import { useRuntime } from '@/providers/runtime-context';

export function useSignOut(): () => Promise<void> {
  const { api, session } = useRuntime();
  return () => {
    // Signing out must work offline. A token that could not be revoked expires unused.
    api.call(authEndpoints.signOut, {}).catch(noop);
    return session.end();
  };
}
