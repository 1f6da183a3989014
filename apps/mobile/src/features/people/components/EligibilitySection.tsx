import { DUTIES } from '@centrespot/domain/users/types';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { MenuRow } from '@/shared/components/cards/MenuRow';
import { ChipField } from '@/shared/components/form/ChipField';
import { LocationField } from '@/shared/components/form/LocationField';
import type { PersonControl } from '../hooks/usePersonForm';
import { ExcludedTeamsField } from './ExcludedTeamsField';

/** Starts collapsed unless it holds a value. It never collapses again, which could hide an error. */
export function EligibilitySection({ control }: { control: PersonControl }): ReactNode {
  const { t } = useTranslation();
  const [duties, homeLat, excludedTeamIds] = useWatch({
    control,
    name: ['duties', 'homeLat', 'excludedTeamIds'],
  });
  const [isExpanded, setIsExpanded] = useState(
    duties.length < DUTIES.length || homeLat !== null || excludedTeamIds.length > 0,
  );
  const title = t('common.form.optional', { label: t('people.eligibility.title') });

  if (!isExpanded) {
    return (
      <View className="rounded-3xl border border-raised bg-card p-4">
        <MenuRow
          icon="options-outline"
          label={title}
          description={t('people.eligibility.summary')}
          onPress={() => setIsExpanded(true)}
        />
      </View>
    );
  }
  return (
    <InfoCard title={title}>
      <ChipField
        control={control}
        name="duties"
        label={t('people.fields.duties')}
        hint={t('people.fields.dutiesHint')}
        options={DUTIES.map((value) => ({ value, label: t(`common.duties.${value}`) }))}
      />
      <LocationField
        control={control}
        latitudeName="homeLat"
        longitudeName="homeLng"
        label={t('people.fields.home')}
        hint={t('people.fields.homeHint')}
      />
      <ExcludedTeamsField control={control} />
    </InfoCard>
  );
}
