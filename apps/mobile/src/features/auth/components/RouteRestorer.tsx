import { router, usePathname, type Href } from 'expo-router';
import { useEffect } from 'react';
import { useRuntime } from '@/providers/runtime-context';

/**
 * Reopens after sign-in the route that a rejected token interrupted. The navigator mounts on the
 * cached snapshot before the first response arrives, and loses its state when it unmounts.
 */
export function RouteRestorer(): null {
  const { isRevoked, interruptedPath } = useRuntime().session;
  const pathname = usePathname();

  useEffect(
    () => isRevoked.subscribe(() => interruptedPath.setValue(pathname)),
    [isRevoked, interruptedPath, pathname],
  );
  useEffect(() => {
    const path = interruptedPath.getValue();
    interruptedPath.setValue(null);
    if (path !== null) router.replace(path as Href);
  }, [interruptedPath]);

  return null;
}
