import { exportEndpoints } from '@centrespot/domain/exports/endpoints';
import { TABLE_FORMATS } from '@centrespot/domain/exports/types';
import { IMPORT_KINDS, type ImportKind } from '@centrespot/domain/imports/fields';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '@centrespot/domain/imports/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFileDownload } from '@/shared/api/useFileDownload';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { InfoRow } from '@/shared/components/cards/InfoRow';
import { Banner } from '@/shared/components/feedback/Banner';
import { ErrorBanner } from '@/shared/components/feedback/ErrorBanner';
import { ChoiceTiles } from '@/shared/components/form/ChoiceTiles';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { Button } from '@/shared/components/ui/Button';
import type { IconName } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import { useIsOnline } from '@/state/useIsOnline';
import { useFilePick } from '../hooks/useFilePick';
import type { ImportSource } from '../hooks/useImportDraft';
import { StepFrame } from './StepFrame';
import { WorkStatus } from './WorkStatus';

const KIND_ICONS: Record<ImportKind, IconName> = {
  fixtures: 'football-outline',
  referees: 'people-outline',
  stadiums: 'location-outline',
  teams: 'shield-outline',
};

interface FileStepProps {
  kind: ImportKind;
  onKindChange: (kind: ImportKind) => void;
  onRead: (source: ImportSource) => void;
}

export function FileStep({ kind, onKindChange, onRead }: FileStepProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { pickFile, pendingFileName, errorMessage } = useFilePick(kind, onRead);
  const template = useFileDownload(exportEndpoints.getImportTemplate);

  const footer = (
    <>
      {errorMessage && <Banner tone="red" icon="alert-circle-outline" title={errorMessage} />}
      {!isOnline && !errorMessage && (
        <Banner icon="cloud-offline-outline" title={t('importing.file.offline')} />
      )}
      {pendingFileName && (
        <WorkStatus text={t('importing.file.reading', { name: pendingFileName })} />
      )}
      <Button
        label={t('importing.file.choose')}
        icon="document-attach-outline"
        isBusy={pendingFileName !== undefined}
        onPress={pickFile}
      />
    </>
  );

  return (
    <StepFrame step="file" source={{ kind }} footer={footer}>
      <ScrollArea>
        <ChoiceTiles
          label={t('importing.file.kind')}
          options={IMPORT_KINDS.map((value) => ({
            value,
            icon: KIND_ICONS[value],
            label: t(`importing.kinds.${value}.name`),
          }))}
          value={kind}
          onChange={onKindChange}
        />
        <InfoCard title={t('importing.file.title')}>
          <Text size="secondary" tone="grey">
            {t('importing.file.formats', {
              megabytes: MAX_FILE_MEGABYTES,
              rowCount: MAX_ROW_COUNT,
            })}
          </Text>
          <InfoRow
            icon="checkmark-circle-outline"
            label={t('importing.file.needed')}
            value={t(`importing.kinds.${kind}.needed`)}
          />
          <InfoRow
            icon="add-circle-outline"
            label={t('importing.file.optional')}
            value={t(`importing.kinds.${kind}.optional`)}
          />
          <View className="flex-row flex-wrap gap-2">
            {TABLE_FORMATS.map((format) => (
              <Button
                key={format}
                size="pill"
                className="grow"
                variant="secondary"
                icon="download-outline"
                label={t(`importing.file.templates.${format}`)}
                isBusy={template.isPending && template.variables.query?.format === format}
                onPress={() => template.mutate({ params: { kind }, query: { format } })}
              />
            ))}
          </View>
          <ErrorBanner error={template.error} />
        </InfoCard>
        <Text size="caption" tone="grey" className="px-2 text-center">
          {t('importing.file.reassurance')}
        </Text>
      </ScrollArea>
    </StepFrame>
  );
}
