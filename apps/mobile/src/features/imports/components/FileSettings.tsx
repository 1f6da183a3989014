import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { SelectField } from '@/shared/components/form/SelectField';
import { SwitchRow } from '@/shared/components/form/SwitchRow';
import type { DraftProps } from './StepFrame';

/** These choices refer to headers and lines, which another sheet or header row invalidates. */
const CLEARED_CHOICES = { columns: undefined, decisions: undefined, hasHeader: undefined };

export function FileSettings({
  draft,
  report,
  children,
}: DraftProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { options, updateOptions } = draft;
  const { sheets, sheet, hasHeader } = report.layout;
  const { control } = useForm({ values: { sheet: options.sheet ?? sheet } });

  return (
    <InfoCard title={t('importing.settings.title', { count: report.rows.length })}>
      {sheets.length > 1 && (
        <SelectField
          control={control}
          name="sheet"
          icon="albums-outline"
          label={t('importing.settings.sheet')}
          hint={t('importing.settings.sheetHint', { count: sheets.length })}
          options={sheets.map((name) => ({ value: name, label: name }))}
          onSelect={(name) =>
            updateOptions({ ...CLEARED_CHOICES, dateOrder: undefined, sheet: name ?? undefined })
          }
        />
      )}
      {children}
      <SwitchRow
        label={t('importing.settings.hasHeader')}
        description={t('importing.settings.hasHeaderHint')}
        value={options.hasHeader ?? hasHeader}
        onChange={(value) => updateOptions({ ...CLEARED_CHOICES, hasHeader: value })}
      />
    </InfoCard>
  );
}
