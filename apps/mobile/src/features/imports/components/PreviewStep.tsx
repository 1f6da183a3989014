import { needsCheck } from '@centrespot/domain/imports/review';
import type { ImportRow, RowDecision } from '@centrespot/domain/imports/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { List } from '@/shared/components/layout/List';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { Chip } from '@/shared/components/ui/Chip';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { Text } from '@/shared/components/ui/Text';
import { useSnapshot } from '@/shared/sync/useSnapshot';
import { OutcomeTiles } from './OutcomeTiles';
import { PreviewBanners } from './PreviewBanners';
import { RowCard } from './RowCard';
import { RowDecisionChips } from './RowDecisionChips';
import { SaveFooter } from './SaveFooter';
import { StepFrame, type StepProps } from './StepFrame';

const FILTERS = ['all', 'error', 'check', 'update', 'create', 'unchanged', 'skip'] as const;
type RowFilter = (typeof FILTERS)[number];
/** The step opens on the first of these that has rows. */
const OPENING_FILTERS: RowFilter[] = ['error', 'check', 'update'];

function filterRows(rows: ImportRow[], filter: RowFilter): ImportRow[] {
  if (filter === 'all') return rows;
  return rows.filter((row) => (filter === 'check' ? needsCheck(row) : row.outcome === filter));
}

export function PreviewStep({ draft, report, onBack }: Omit<StepProps, 'onContinue'>): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useSnapshot().association;
  const isWideScreen = useIsWideScreen();
  const { source, options } = draft;
  const countRows = (name: RowFilter): number => filterRows(report.rows, name).length;
  const [filter, setFilter] = useState<RowFilter>(() => OPENING_FILTERS.find(countRows) ?? 'all');

  function decideRow(line: number, decision: RowDecision | undefined): void {
    const decisions = (options.decisions ?? []).filter((entry) => entry.line !== line);
    draft.updateOptions({ decisions: decision ? [...decisions, { line, decision }] : decisions });
  }

  const banners = <PreviewBanners draft={draft} report={report} onReviewNames={onBack} />;
  const header = (
    <>
      {!isWideScreen && banners}
      <ChipRow>
        {FILTERS.filter((name) => name === filter || countRows(name) > 0).map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`importing.preview.filters.${name}`)}
            count={countRows(name)}
            isSelected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ChipRow>
      {source.kind === 'fixtures' && (
        <Text size="caption" tone="grey">
          {t('importing.preview.timeZone', { timeZone })}
        </Text>
      )}
    </>
  );

  return (
    <StepFrame
      step="preview"
      source={source}
      onBack={onBack}
      footer={<SaveFooter draft={draft} report={report} />}
    >
      <View className="w-full max-w-5xl flex-1 flex-row self-center">
        {isWideScreen && (
          <View className="w-[352px]">
            <ScrollArea>
              {banners}
              <OutcomeTiles counts={report.counts} />
            </ScrollArea>
          </View>
        )}
        <View className="flex-1">
          <List
            items={filterRows(report.rows, filter).map((row) => ({ id: String(row.line), row }))}
            renderItem={({ row }) => (
              <RowCard kind={source.kind} row={row}>
                <RowDecisionChips
                  row={row}
                  decision={options.decisions?.find(({ line }) => line === row.line)?.decision}
                  onDecide={(decision) => decideRow(row.line, decision)}
                />
              </RowCard>
            )}
            header={header}
            emptyState={
              <EmptyState
                icon="checkmark-done-outline"
                title={t('importing.preview.emptyTitle')}
                message={t('importing.preview.emptyMessage')}
                secondaryAction={{
                  label: t('importing.preview.showAll'),
                  onPress: () => setFilter('all'),
                }}
              />
            }
          />
        </View>
      </View>
    </StepFrame>
  );
}
