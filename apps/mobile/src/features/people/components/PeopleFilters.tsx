import { CATEGORIES, type Category } from '@centrespot/domain/users/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField } from '@/shared/components/form/SearchField';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { FilterChip } from '@/shared/components/ui/FilterChip';
import type { PeopleGroup } from '../people-group';

const STATUSES = ['active', 'deactivated'] as const;

export interface PeopleFilter {
  search: string;
  category?: Category;
  status?: (typeof STATUSES)[number];
}

interface PeopleFiltersProps {
  group: PeopleGroup;
  filter: PeopleFilter;
  onChange: (filter: PeopleFilter) => void;
}

export function PeopleFilters({ group, filter, onChange }: PeopleFiltersProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="w-full max-w-2xl gap-1 self-center px-4 pt-3">
      <SearchField
        label={t(`people.${group}.search`)}
        value={filter.search}
        onChange={(search) => onChange({ ...filter, search })}
      />
      {group === 'referees' && (
        <ChipRow>
          <FilterChip
            label={t('people.filters.category')}
            allLabel={t('people.filters.allCategories')}
            options={CATEGORIES.map((value) => ({ value, label: t(`common.categories.${value}`) }))}
            value={filter.category}
            onChange={(category) => onChange({ ...filter, category })}
          />
          <FilterChip
            label={t('people.filters.status')}
            allLabel={t('people.filters.allStatuses')}
            options={STATUSES.map((value) => ({ value, label: t(`people.statuses.${value}`) }))}
            value={filter.status}
            onChange={(status) => onChange({ ...filter, status })}
          />
        </ChipRow>
      )}
    </View>
  );
}
