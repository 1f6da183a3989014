import { importEndpoints } from '@centrespot/domain/imports/endpoints';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CatalogFormSheet } from '@/features/catalog/components/CatalogFormSheet';
import { useCatalogOptions } from '@/features/catalog/hooks/useCatalogOptions';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { SelectField } from '@/shared/components/form/SelectField';
import { Button } from '@/shared/components/ui/Button';
import { useSnapshot } from '@/shared/sync/useSnapshot';
import type { DraftProps } from './StepFrame';

export function FixtureSettings({
  draft: { options, updateOptions },
  report,
}: DraftProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useSnapshot().association;
  const competitions = useCatalogOptions('competitions');
  const timeZones = useApiQuery(importEndpoints.listTimeZones, {}).data?.timeZones ?? [];
  const [isAddingCompetition, setIsAddingCompetition] = useState(false);
  const hasCompetitionColumn = Boolean(report.layout.columns.competition);
  const { control } = useForm({
    values: { competitionId: options.competitionId ?? null, timeZone: options.timeZone ?? null },
  });

  return (
    <>
      <View className="gap-2">
        <SelectField
          control={control}
          name="competitionId"
          icon="trophy-outline"
          label={t('importing.settings.competition')}
          hint={
            hasCompetitionColumn && options.competitionId
              ? t('importing.settings.competitionHint')
              : undefined
          }
          options={competitions}
          noneLabel={hasCompetitionColumn ? t('importing.settings.competitionInFile') : undefined}
          onSelect={(id) => updateOptions({ competitionId: id ?? undefined })}
        />
        <Button
          size="pill"
          variant="secondary"
          icon="add"
          className="self-start"
          label={t('importing.settings.addCompetition')}
          onPress={() => setIsAddingCompetition(true)}
        />
      </View>
      <SelectField
        control={control}
        name="timeZone"
        icon="globe-outline"
        label={t('importing.settings.timeZone')}
        hint={t('importing.settings.timeZoneHint')}
        options={timeZones.map((name) => ({ value: name, label: name.replaceAll('_', ' ') }))}
        noneLabel={t('importing.settings.associationTimeZone', { timeZone })}
        onSelect={(name) => updateOptions({ timeZone: name ?? undefined })}
      />
      {isAddingCompetition && (
        <CatalogFormSheet
          kind="competitions"
          onSaved={({ id }) => updateOptions({ competitionId: id })}
          onClose={() => setIsAddingCompetition(false)}
        />
      )}
    </>
  );
}
