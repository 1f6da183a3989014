import type { CatalogKind } from '@centrespot/domain/catalog/types';
import { createSearchPredicate } from '@centrespot/domain/common/text';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SetupEmptyState } from '@/features/setup/components/SetupEmptyState';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { QueryFrame } from '@/shared/components/feedback/QueryFrame';
import { SearchField } from '@/shared/components/form/SearchField';
import { List } from '@/shared/components/layout/List';
import { Chip } from '@/shared/components/ui/Chip';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { useCatalog } from '../hooks/useCatalog';
import { useCatalogEntries, type CatalogEntry } from '../hooks/useCatalogEntries';
import { CatalogRow } from './CatalogRow';

const FILTER_NAMES = ['current', 'unlocated', 'archived'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

const FILTERS: Record<FilterName, (entry: CatalogEntry) => boolean> = {
  current: ({ archived }) => !archived,
  unlocated: ({ archived, isUnlocated = false }) => !archived && isUnlocated,
  archived: ({ archived }) => archived,
};

export function CatalogList({ kind }: { kind: CatalogKind }): ReactNode {
  const { t } = useTranslation();
  const query = useCatalog(kind);
  const entries = useCatalogEntries(kind);
  const [search, setSearch] = useState('');
  const deferredSearch = useDeferredValue(search);
  const [chosenFilter, setChosenFilter] = useState<FilterName>('current');

  // A filter disappears with its last record, as when the last archived one is restored.
  const availableFilters = FILTER_NAMES.filter((name) => entries.some(FILTERS[name]));
  const filter = availableFilters.includes(chosenFilter)
    ? chosenFilter
    : (availableFilters[0] ?? 'current');
  const matchesSearch = createSearchPredicate(deferredSearch);
  const results = entries.filter(({ name, description }) =>
    matchesSearch(`${name} ${description}`),
  );

  const emptyState =
    entries.length === 0 ? (
      <SetupEmptyState
        step={kind}
        title={t(`catalog.${kind}.emptyTitle`)}
        message={t(`catalog.${kind}.emptyMessage`)}
      />
    ) : (
      <EmptyState
        icon="search-outline"
        title={t('catalog.noResultsTitle')}
        message={t('catalog.noResultsMessage')}
        action={{ label: t('catalog.clearSearch'), onPress: () => setSearch('') }}
      />
    );

  return (
    <>
      {entries.length > 0 && (
        <View className="w-full max-w-2xl gap-1 self-center px-4 pt-3">
          <SearchField label={t(`catalog.${kind}.search`)} value={search} onChange={setSearch} />
          {availableFilters.length > 1 && (
            <ChipRow>
              {availableFilters.map((name) => (
                <Chip
                  key={name}
                  role="radio"
                  label={t(`catalog.filters.${name}`)}
                  count={results.filter(FILTERS[name]).length}
                  isSelected={name === filter}
                  onPress={() => setChosenFilter(name)}
                />
              ))}
            </ChipRow>
          )}
        </View>
      )}
      <List
        filterKey={`${filter} ${deferredSearch}`}
        items={results.filter(FILTERS[filter])}
        renderItem={(entry) => <CatalogRow kind={kind} entry={entry} />}
        emptyState={<QueryFrame query={query}>{() => emptyState}</QueryFrame>}
      />
    </>
  );
}
