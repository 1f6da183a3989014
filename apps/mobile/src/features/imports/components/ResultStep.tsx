import type { ImportKind } from '@centrespot/domain/imports/fields';
import type { ImportReport } from '@centrespot/domain/imports/types';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/shared/components/feedback/Banner';
import { useAnnouncement } from '@/shared/components/feedback/useAnnouncement';
import { List } from '@/shared/components/layout/List';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import { IconTile } from '@/shared/components/ui/IconTile';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import type { ImportSource } from '../hooks/useImportDraft';
import { InviteBanner } from './InviteBanner';
import { OutcomeTiles } from './OutcomeTiles';
import { RowCard } from './RowCard';

const DESTINATIONS: Record<ImportKind, Href> = {
  fixtures: '/matches',
  referees: '/referees',
  stadiums: '/catalog?kind=stadiums',
  teams: '/catalog?kind=teams',
};

interface ResultStepProps {
  source: ImportSource;
  report: ImportReport;
  onRestart: () => void;
}

export function ResultStep({
  source: { kind, fileName },
  report,
  onRestart,
}: ResultStepProps): ReactNode {
  const { t } = useTranslation();
  const { counts, notifiedReferees, rows } = report;
  const title = t('importing.result.title');
  useAnnouncement(title);

  const summary = (
    <>
      <View className="items-center gap-3 py-4">
        <IconTile icon="checkmark" tone="green" size={72} isRound />
        <Text role="heading" aria-level={2} size="title" weight="extrabold" className="text-center">
          {title}
        </Text>
      </View>
      <OutcomeTiles counts={counts} />
      {notifiedReferees.length > 0 && (
        <Banner
          tone="cyan"
          icon="notifications-outline"
          title={t('importing.result.notified', { count: notifiedReferees.length })}
        />
      )}
      {kind === 'referees' && <InviteBanner />}
      {counts.error > 0 && <SectionHeading title={t('importing.result.errors')} />}
    </>
  );

  return (
    <Screen
      header={<PushedHeader title={t(`importing.kinds.${kind}.title`)} subtitle={fileName} />}
      footer={
        <View className="flex-row gap-3">
          <Button
            variant="secondary"
            className="flex-1"
            label={t('importing.result.restart')}
            onPress={onRestart}
          />
          <Button
            className="flex-1"
            label={t(`importing.kinds.${kind}.view`)}
            onPress={() => router.dismissTo(DESTINATIONS[kind])}
          />
        </View>
      }
    >
      <List
        items={rows.flatMap((row) =>
          row.outcome === 'error' ? { id: String(row.line), row } : [],
        )}
        renderItem={({ row }) => <RowCard kind={kind} row={row} />}
        header={summary}
        emptyState={<View />}
      />
    </Screen>
  );
}
