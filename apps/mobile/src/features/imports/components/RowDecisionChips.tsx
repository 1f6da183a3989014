import type { ImportRow, RowDecision } from '@centrespot/domain/imports/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/shared/components/ui/Chip';

interface RowDecisionChipsProps {
  row: ImportRow;
  decision: RowDecision | undefined;
  onDecide: (decision: RowDecision | undefined) => void;
}

/** A conflict is kept until staff overwrite it. An unclear row has no default. */
export function RowDecisionChips({ row, decision, onDecide }: RowDecisionChipsProps): ReactNode {
  const { t } = useTranslation();
  const { line, decisions } = row;
  if (!decisions) return null;
  const choices =
    decisions.length > 1
      ? decisions.map((value) => ({ value, label: t(`importing.row.identity.${value}`) }))
      : [undefined, ...decisions].map((value) => ({
          value,
          label: t(`importing.row.conflict.${value ?? 'keep'}`),
        }));

  return (
    <View
      role="radiogroup"
      aria-label={t('importing.row.decision', { line })}
      className="flex-row flex-wrap gap-x-2"
    >
      {choices.map(({ value, label }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={value === decision}
          onPress={() => onDecide(value)}
        />
      ))}
    </View>
  );
}
