import type { UserRole } from '@centrespot/domain/users/types';
import { useEffect, useState } from 'react';
import { listDestinations } from '../destinations';

const PRELOAD_INTERVAL_MS = 400;

/** Adds the tabs of `role` one at a time, so that each mounts before its first visit. */
export function usePreloadedTabNames(role: UserRole): string[] {
  const tabCount = listDestinations(role).length;
  const [preloadedCount, setPreloadedCount] = useState(0);
  useEffect(() => {
    if (preloadedCount >= tabCount) return;
    const timer = setTimeout(() => setPreloadedCount(preloadedCount + 1), PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [preloadedCount, tabCount]);
  return listDestinations(role)
    .slice(0, preloadedCount)
    .map(({ name }) => name);
}
