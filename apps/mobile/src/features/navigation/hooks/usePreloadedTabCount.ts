import { useEffect, useState } from 'react';

const PRELOAD_INTERVAL_MS = 400;

/** Counts up to `tabCount`, so that the tabs mount one at a time before their first visit. */
export function usePreloadedTabCount(tabCount: number): number {
  const [preloadedCount, setPreloadedCount] = useState(0);
  useEffect(() => {
    if (preloadedCount >= tabCount) return;
    const timer = setTimeout(() => setPreloadedCount(preloadedCount + 1), PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [preloadedCount, tabCount]);
  return preloadedCount;
}
