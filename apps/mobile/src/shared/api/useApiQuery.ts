import type { Endpoint, EndpointInput } from '@centrespot/domain/common/endpoint';
import type { StaffTopic } from '@centrespot/domain/notifications/types';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '@/providers/runtime-context';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics?: readonly StaffTopic[] };
  }
}

export interface ApiQueryOptions {
  /** The query is fetched again when the server announces a change in one of these. */
  topics?: readonly StaffTopic[];
  enabled?: boolean;
  /** Keeps the last result on screen while a new search or filter loads. */
  keepsPreviousData?: boolean;
  refetchIntervalMs?: number;
}

export function useApiQuery<Path extends string, Query, Body, Result extends object>(
  endpoint: Endpoint<Path, Query, Body, Result>,
  input: NoInfer<EndpointInput<Path, Query, Body>>,
  { topics, enabled, keepsPreviousData, refetchIntervalMs }: ApiQueryOptions = {},
): UseQueryResult<Result> {
  const { api } = useRuntime();
  return useQuery<object, Error, Result>({
    queryKey: [endpoint.path, input],
    queryFn: () => api.call(endpoint, input),
    meta: { topics },
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    refetchInterval: refetchIntervalMs,
  });
}
