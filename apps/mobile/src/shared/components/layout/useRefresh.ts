import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** Fetches everything on screen again, for pull-to-refresh and the refresh button. */
export function useRefresh(): { isRefreshing: boolean; startRefresh: () => void } {
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void queryClient.invalidateQueries().finally(() => setIsRefreshing(false));
  }
  return { isRefreshing, startRefresh };
}
