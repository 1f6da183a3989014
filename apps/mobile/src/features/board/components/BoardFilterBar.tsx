import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '@/shared/components/form/SearchField';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { Chip } from '@/shared/components/ui/Chip';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { BOARD_FILTERS, filterMatches } from '../board-filter';
import type { BoardFilterState } from '../hooks/useBoardFilter';

export function BoardFilterBar(props: BoardFilterState): ReactNode {
  const { search, filter, searchResults, setSearch, setFilter } = props;
  const { t } = useTranslation();
  const isWideScreen = useIsWideScreen();
  return (
    <View className={isWideScreen ? 'flex-row items-center gap-3' : 'gap-1'}>
      <View className={isWideScreen ? 'w-80' : ''}>
        <SearchField label={t('board.search')} value={search} onChange={setSearch} />
      </View>
      <View role="radiogroup" aria-label={t('board.filterLabel')} className="shrink">
        <ChipRow>
          {BOARD_FILTERS.map((value) => (
            <Chip
              key={value}
              role="radio"
              label={t(`board.filters.${value}`)}
              count={filterMatches(searchResults, value).length}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}
