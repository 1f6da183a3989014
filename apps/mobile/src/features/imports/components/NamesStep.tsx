import { listNamesToReview } from '@centrespot/domain/imports/review';
import { NAME_KINDS, type ImportName, type NameKind } from '@centrespot/domain/imports/types';
import { sortBy } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { List } from '@/shared/components/layout/List';
import { Chip } from '@/shared/components/ui/Chip';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { Text } from '@/shared/components/ui/Text';
import { NameCard } from './NameCard';
import { NameSheet } from './NameSheet';
import { StepButton } from './StepButton';
import { StepFrame, type StepProps } from './StepFrame';

/** Doubtful names come first. A choice must not change the rank, or its row would move. */
function getReviewRank({ kind, suggestions }: ImportName): number {
  return kind === 'categories' || suggestions.length > 0 ? 0 : 1;
}

export function NamesStep({ draft, report, onBack, onContinue }: StepProps): ReactNode {
  const { t } = useTranslation();
  const [kindFilter, setKindFilter] = useState<NameKind | null>(null);
  const [openName, setOpenName] = useState<ImportName | null>(null);
  const names = sortBy(listNamesToReview(draft.source.kind, report), [getReviewRank]);
  const filterNames = (kind: NameKind | null): ImportName[] =>
    names.filter((name) => kind === null || name.kind === kind);

  function chooseRecord({ kind, name }: ImportName, recordId: string | null): void {
    const otherChoices = (draft.options.names ?? []).filter(
      (choice) => choice.kind !== kind || choice.name !== name,
    );
    draft.updateOptions({ names: [...otherChoices, { kind, name, recordId }] });
  }

  const header = (
    <>
      <Text size="secondary" tone="grey">
        {t('importing.names.introduction', { count: names.length })}
      </Text>
      <ChipRow>
        {[null, ...NAME_KINDS.filter((kind) => filterNames(kind).length > 0)].map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={t(`importing.names.filters.${kind ?? 'all'}`)}
            count={filterNames(kind).length}
            isSelected={kind === kindFilter}
            onPress={() => setKindFilter(kind)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <StepFrame
      step="names"
      source={draft.source}
      onBack={onBack}
      footer={
        <StepButton preview={draft.preview} label={t('importing.continue')} onPress={onContinue} />
      }
    >
      <List
        items={filterNames(kindFilter).map((name) => ({ id: `${name.kind}:${name.name}`, name }))}
        renderItem={({ name }) => <NameCard name={name} onPress={() => setOpenName(name)} />}
        header={header}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('importing.names.emptyTitle')}
            message={t('importing.names.emptyMessage')}
          />
        }
      />
      {openName && (
        <NameSheet
          name={openName}
          onSelect={(recordId) => chooseRecord(openName, recordId)}
          onClose={() => setOpenName(null)}
        />
      )}
    </StepFrame>
  );
}
