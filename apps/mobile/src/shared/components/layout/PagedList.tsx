import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryFrame } from '../feedback/QueryFrame';
import { List, type ListProps } from './List';
import { ShowMoreButton } from './ShowMoreButton';

interface PagedListProps<Item> extends Pick<
  ListProps<Item>,
  'renderItem' | 'filterKey' | 'header' | 'emptyState'
> {
  /** The result of `useApiPages`. */
  query: UseInfiniteQueryResult<Item[]>;
}

/** A `List` with loading and error states that fetches the next page near its end. */
export function PagedList<Item extends { id: string }>({
  query,
  emptyState,
  ...props
}: PagedListProps<Item>): ReactNode {
  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }
  return (
    <List
      {...props}
      items={query.data ?? []}
      emptyState={<QueryFrame query={query}>{() => emptyState}</QueryFrame>}
      footer={<ShowMoreButton query={query} />}
      onEndReached={loadNextPage}
    />
  );
}
