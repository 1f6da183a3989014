import type { BoardMatch } from '@centrespot/domain/board/types';
import { useState } from 'react';
import { useDebouncedValue } from '@/shared/components/form/useDebouncedValue';
import { filterMatches, searchMatches, type BoardFilter } from '../board-filter';

interface FilterSelection {
  filter: BoardFilter;
  /** The matches that fitted when `filter` was chosen, so that a row stays while it is edited. */
  pinnedIds: string[];
}

export interface BoardFilterState {
  search: string;
  filter: BoardFilter;
  /** The matches that fit the search, which the filter chips count. */
  searchResults: BoardMatch[];
  visibleMatches: BoardMatch[];
  setSearch: (search: string) => void;
  setFilter: (filter: BoardFilter) => void;
  resetFilter: () => void;
}

export function useBoardFilter(matches: BoardMatch[]): BoardFilterState {
  const [search, setSearch] = useState('');
  const [{ filter, pinnedIds }, setSelection] = useState<FilterSelection>({
    filter: 'all',
    pinnedIds: [],
  });
  const searchResults = searchMatches(matches, useDebouncedValue(search));

  function listMatchIds(boardFilter: BoardFilter): string[] {
    return filterMatches(matches, boardFilter).map(({ id }) => id);
  }

  function setFilter(newFilter: BoardFilter): void {
    setSelection({ filter: newFilter, pinnedIds: listMatchIds(newFilter) });
  }

  function resetFilter(): void {
    setSearch('');
    setFilter('all');
  }

  const visibleIds = new Set([...pinnedIds, ...listMatchIds(filter)]);
  const visibleMatches = searchResults.filter(({ id }) => visibleIds.has(id));
  return { search, filter, searchResults, visibleMatches, setSearch, setFilter, resetFilter };
}
