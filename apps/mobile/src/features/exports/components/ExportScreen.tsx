import { TABLE_FORMATS } from '@centrespot/domain/exports/types';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { ErrorBanner } from '@/shared/components/feedback/ErrorBanner';
import { ChipField } from '@/shared/components/form/ChipField';
import { ChoiceTiles } from '@/shared/components/form/ChoiceTiles';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { Button } from '@/shared/components/ui/Button';
import type { IconName } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import { EXPORT_KINDS, useExportForm, type ExportKind } from '../hooks/useExportForm';
import { MatchFilterFields } from './MatchFilterFields';
import { RefereeFilterFields } from './RefereeFilterFields';

const KIND_ICONS: Record<ExportKind, IconName> = {
  appointments: 'grid-outline',
  sheet: 'print-outline',
  referees: 'people-outline',
  matchCounts: 'cash-outline',
};

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { tab } = useLocalSearchParams();
  const kind = EXPORT_KINDS.find((value) => value === tab) ?? 'appointments';
  const { form, download } = useExportForm(kind);

  const footer = (
    <>
      <ErrorBanner error={download.error} />
      <Button
        label={t(kind === 'sheet' ? 'exporting.screen.exportPdf' : 'exporting.screen.exportTable')}
        icon="download-outline"
        isBusy={download.isPending}
        onPress={form.handleSubmit((values) => download.mutate(values))}
      />
    </>
  );

  return (
    <Screen header={<PushedHeader title={t('exporting.screen.title')} />} footer={footer}>
      <ScrollArea>
        <ChoiceTiles
          label={t('exporting.screen.kind')}
          options={EXPORT_KINDS.map((value) => ({
            value,
            icon: KIND_ICONS[value],
            label: t(`exporting.kinds.${value}.name`),
          }))}
          value={kind}
          onChange={(value) => router.setParams({ tab: value })}
        />
        <InfoCard title={t(`exporting.kinds.${kind}.name`)}>
          <Text size="secondary" tone="grey">
            {t(`exporting.kinds.${kind}.description`)}
          </Text>
          {kind === 'referees' ? (
            <RefereeFilterFields form={form} />
          ) : (
            <MatchFilterFields form={form} isMatchCounts={kind === 'matchCounts'} />
          )}
          {kind !== 'sheet' && (
            <ChipField
              control={form.control}
              name="format"
              label={t('exporting.screen.format')}
              options={TABLE_FORMATS.map((value) => ({
                value,
                label: t(`exporting.formats.${value}`),
              }))}
            />
          )}
        </InfoCard>
      </ScrollArea>
    </Screen>
  );
}
