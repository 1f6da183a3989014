import type { ImportKind } from '@centrespot/domain/imports/fields';
import type {
  FieldChange,
  ImportRow,
  RowOutcome,
  ValueField,
} from '@centrespot/domain/imports/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasLargeText } from '@/shared/components/layout/useHasLargeText';
import { Pill } from '@/shared/components/ui/Pill';
import { Text } from '@/shared/components/ui/Text';
import type { Tone } from '@/shared/styles/theme';
import { useFormatValue } from '../hooks/useFormatValue';

const OUTCOME_TONES: Record<RowOutcome, Tone> = {
  create: 'green',
  update: 'cyan',
  unchanged: 'grey',
  skip: 'yellow',
  error: 'red',
};

const DETAIL_FIELDS: Record<ImportKind, ValueField[]> = {
  fixtures: ['stadium', 'competition', 'round'],
  referees: ['email', 'phone', 'licenceNo', 'category', 'duties'],
  stadiums: ['address', 'city', 'lat', 'lng'],
  teams: ['shortName', 'stadium'],
};

function ChangeLine({ change }: { change: FieldChange }): ReactNode {
  const { t } = useTranslation();
  const formatValue = useFormatValue();
  const { field, storedValue, fileValue, conflict } = change;
  const keptKey = storedValue === null ? 'keptBlank' : 'keptValue';
  return (
    <Text size="secondary">
      {t(`importing.row.${conflict ? keptKey : 'changedValue'}`, {
        field: t(`importing.fields.${field}`),
        storedValue: storedValue === null ? t('common.notSet') : formatValue(field, storedValue),
        fileValue: formatValue(field, fileValue),
      })}
    </Text>
  );
}

interface RowCardProps {
  kind: ImportKind;
  row: ImportRow;
  children?: ReactNode;
}

export function RowCard({ kind, row, children }: RowCardProps): ReactNode {
  const { t } = useTranslation();
  const formatValue = useFormatValue();
  const hasLargeText = useHasLargeText();
  const { outcome, values, problem, notes = [], changes = [] } = row;
  const { homeTeam = '?', awayTeam = '?' } = values;
  const hasTeam = values.homeTeam !== undefined || values.awayTeam !== undefined;
  const title = hasTeam
    ? t('common.fixture', { homeTeam, awayTeam })
    : (values.fullName ?? values.name);
  const details = DETAIL_FIELDS[kind]
    .filter((field) => values[field] !== undefined && values[field] !== '')
    .map((field) => formatValue(field, String(values[field])));
  const lineLabel = t('importing.row.line', { line: row.line });

  return (
    <View role="group" aria-label={lineLabel} className="gap-2 rounded-xl bg-card p-3.5">
      <View className={hasLargeText ? 'gap-2' : 'flex-row items-start gap-3'}>
        <View className={`gap-0.5 ${hasLargeText ? '' : 'flex-1'}`}>
          <Text weight="semibold">{title ?? lineLabel}</Text>
          {values.kickoffAt !== undefined && (
            <Text size="secondary" weight="semibold" tone="lime">
              {formatValue('kickoffAt', String(values.kickoffAt))}
            </Text>
          )}
          {details.length > 0 && (
            <Text size="caption" tone="grey">
              {details.join(' · ')}
            </Text>
          )}
        </View>
        <View
          className={hasLargeText ? 'flex-row flex-wrap items-center gap-3' : 'items-end gap-1.5'}
        >
          <Pill label={t(`importing.outcomes.${outcome}`)} tone={OUTCOME_TONES[outcome]} />
          {title !== undefined && (
            <Text size="caption" tone="faint">
              {lineLabel}
            </Text>
          )}
        </View>
      </View>
      {changes.length > 0 && (
        <View className="gap-1 rounded-lg bg-raised px-3 py-2">
          {changes.map((change) => (
            <ChangeLine key={change.field} change={change} />
          ))}
        </View>
      )}
      {problem !== undefined && (
        <Text size="secondary" weight="medium" tone={outcome === 'error' ? 'red' : 'yellow'}>
          {problem}
        </Text>
      )}
      {notes.map((note) => (
        <Text key={note} size="caption" tone="yellow">
          {note}
        </Text>
      ))}
      {children}
    </View>
  );
}
