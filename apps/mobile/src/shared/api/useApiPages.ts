import type { Endpoint, EndpointInput } from '@centrespot/domain/common/endpoint';
import type { Page, PageQuery } from '@centrespot/domain/common/page';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array';
import { useRuntime } from '@/providers/runtime-context';
import type { ApiQueryOptions } from './useApiQuery';

/** An item whose sort key changes between two requests can appear in both pages. */
function flattenPages<Item extends { id: string }>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return uniqBy(
    pages.flatMap(({ items }) => items),
    ({ id }) => id,
  );
}

/** Reads a paged endpoint. `data` holds the items of all the pages loaded so far. */
export function useApiPages<
  Path extends string,
  Query extends PageQuery,
  Item extends { id: string },
>(
  endpoint: Endpoint<Path, Query, undefined, Page<Item>>,
  input: NoInfer<EndpointInput<Path, Query, undefined>>,
  { topics, enabled, keepsPreviousData }: ApiQueryOptions = {},
): UseInfiniteQueryResult<Item[]> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    queryKey: [endpoint.path, input, 'pages'],
    queryFn: ({ pageParam }) => api.call(endpoint, input, { cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: flattenPages,
    meta: { topics },
    enabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
