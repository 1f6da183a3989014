import type { Competition } from '@centrespot/domain/catalog/types';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCatalogOptions } from '@/features/catalog/hooks/useCatalogOptions';
import { CheckboxRow } from '@/shared/components/form/CheckboxRow';
import { OptionSheet } from '@/shared/components/form/OptionSheet';
import { Chip } from '@/shared/components/ui/Chip';

interface FairnessFiltersProps {
  competition: Competition;
  includeDrafts: boolean;
}

export function FairnessFilters({ competition, includeDrafts }: FairnessFiltersProps): ReactNode {
  const { t } = useTranslation();
  const options = useCatalogOptions('competitions', { includesArchived: true });
  const [isChoosing, setIsChoosing] = useState(false);
  const name = options.find(({ value }) => value === competition.id)?.label ?? competition.name;
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 px-4 py-1">
      <Chip
        label={name}
        accessibleName={t('fairness.competitionName', { name })}
        trailingIcon="chevron-down"
        isSelected
        onPress={() => setIsChoosing(true)}
      />
      <View className="grow basis-32">
        <CheckboxRow
          label={t('fairness.includeDrafts')}
          isChecked={includeDrafts}
          onChange={(isChecked) => router.setParams({ includeDrafts: String(isChecked) })}
        />
      </View>
      {isChoosing && (
        <OptionSheet
          title={t('fairness.competition')}
          options={options}
          value={competition.id}
          onSelect={(competitionId) => router.setParams({ competitionId })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}
