import type { BoardMatch } from '@centrespot/domain/board/types';
import { useState } from 'react';
import { useDebouncedValue } from '@/shared/components/form/useDebouncedValue';
import { filterMatches, searchMatches, type BoardFilter } from '../board-filter';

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
  const [filter, setFilter] = useState<BoardFilter>('all');
  const searchResults = searchMatches(matches, useDebouncedValue(search));

  function resetFilter(): void {
    setSearch('');
    setFilter('all');
  }

  const visibleMatches = filterMatches(searchResults, filter);
  return { search, filter, searchResults, visibleMatches, setSearch, setFilter, resetFilter };
}
