import { IMPORT_FIELDS, MAIN_FIELDS, type ImportField } from '@centrespot/domain/imports/fields';
import { assignColumn } from '@centrespot/domain/imports/review';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { SelectField } from '@/shared/components/form/SelectField';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import type { DraftProps } from './StepFrame';

export function ColumnFields({ draft, report: { layout } }: DraftProps): ReactNode {
  const { t } = useTranslation();
  const { kind } = draft.source;
  const columns = draft.options.columns ?? layout.columns;
  const allFields: readonly ImportField[] = IMPORT_FIELDS[kind];
  const { control } = useForm({
    values: Object.fromEntries(allFields.map((field) => [field, columns[field] ?? null])),
  });
  const [showsAllFields, setShowsAllFields] = useState(false);

  const fields = allFields.filter(
    (field) => showsAllFields || columns[field] || MAIN_FIELDS[kind].includes(field),
  );
  const options = layout.fileColumns.map(({ header, samples }) => ({
    value: header,
    label: header,
    description: samples.join(' · ') || t('importing.columns.emptyColumn'),
  }));

  function getHint(field: ImportField): string | undefined {
    const sample = layout.fileColumns.find(({ header }) => header === columns[field])?.samples[0];
    return sample && t('importing.columns.example', { sample });
  }

  return (
    <InfoCard title={t('importing.columns.title')}>
      <Text size="secondary" tone="grey">
        {t(layout.isRemembered ? 'importing.columns.remembered' : 'importing.columns.guessed')}
      </Text>
      <View className="flex-row flex-wrap gap-4">
        {fields.map((field) => (
          <View key={field} className="grow basis-52">
            <SelectField
              control={control}
              name={field}
              label={t(`importing.fields.${field}`)}
              hint={getHint(field)}
              options={options}
              noneLabel={t(
                field === 'time' ? 'importing.columns.withDate' : 'importing.columns.none',
              )}
              onSelect={(header) =>
                draft.updateOptions({ columns: assignColumn(kind, columns, field, header) })
              }
            />
          </View>
        ))}
      </View>
      {fields.length < allFields.length && (
        <Button
          size="pill"
          variant="link"
          label={t('importing.columns.showAll')}
          onPress={() => setShowsAllFields(true)}
        />
      )}
    </InfoCard>
  );
}
