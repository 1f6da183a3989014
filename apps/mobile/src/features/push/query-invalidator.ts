import type { StaffTopic } from '@centrespot/domain/notifications/types';
import type { QueryClient, QueryFilters } from '@tanstack/react-query';
import { delay } from 'es-toolkit/promise';

const MIN_REFETCH_INTERVAL_MS = 500;

/** Returns a function that refetches a topic's queries. A burst of calls costs two refetches. */
export function createTopicInvalidator(queryClient: QueryClient): (topic: StaffTopic) => void {
  const pendingTopics = new Set<StaffTopic>();
  let isRefetching = false;

  async function refetchPendingTopics(): Promise<void> {
    isRefetching = true;
    while (pendingTopics.size > 0) {
      const topics = [...pendingTopics];
      pendingTopics.clear();
      const filters: QueryFilters = {
        predicate: ({ meta }) => topics.some((topic) => meta?.topics?.includes(topic)),
      };
      // A request in flight may predate the change. It is left to finish, and then repeated.
      await queryClient.refetchQueries(
        { ...filters, fetchStatus: 'fetching' },
        { cancelRefetch: false },
      );
      await queryClient.invalidateQueries(filters, { cancelRefetch: false });
      await delay(MIN_REFETCH_INTERVAL_MS);
    }
    isRefetching = false;
  }

  return (topic) => {
    pendingTopics.add(topic);
    if (!isRefetching) void refetchPendingTopics();
  };
}
