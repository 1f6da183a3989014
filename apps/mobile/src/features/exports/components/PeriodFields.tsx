import { MINUTE_MS } from '@centrespot/domain/common/time';
import {
  getPresetRange,
  type DayRange,
  type PeriodPreset,
} from '@centrespot/domain/exports/period';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame } from '@/shared/components/form/FieldFrame';
import { PickerInput } from '@/shared/components/form/PickerInput';
import { TwoColumns } from '@/shared/components/layout/TwoColumns';
import { Chip } from '@/shared/components/ui/Chip';
import { useServerNow } from '@/shared/sync/useServerNow';
import { useSnapshot } from '@/shared/sync/useSnapshot';
import type { ExportForm } from '../hooks/useExportForm';

interface PeriodFieldsProps {
  form: ExportForm;
  presets: readonly PeriodPreset[];
}

export function PeriodFields({ form: { control }, presets }: PeriodFieldsProps): ReactNode {
  const { t } = useTranslation();
  const now = useServerNow(MINUTE_MS);
  const { timeZone } = useSnapshot().association;
  const firstDay = useController({ control, name: 'firstDay' });
  const lastDay = useController({ control, name: 'lastDay' });

  function selectRange(range: DayRange): void {
    firstDay.field.onChange(range.firstDay);
    lastDay.field.onChange(range.lastDay);
  }

  const [first, second] = [firstDay, lastDay].map(({ field, fieldState }) => {
    const label = t(`exporting.filters.${field.name}`);
    return (
      <FieldFrame key={field.name} label={label} error={fieldState.error?.message}>
        <PickerInput
          mode="date"
          label={label}
          value={field.value}
          hasError={fieldState.invalid}
          onChange={field.onChange}
        />
      </FieldFrame>
    );
  });

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('exporting.filters.period')}
        className="flex-row flex-wrap gap-x-2"
      >
        {presets.map((preset) => {
          const range = getPresetRange(preset, now, timeZone);
          return (
            <Chip
              key={preset}
              role="radio"
              label={t(`exporting.presets.${preset}`)}
              isSelected={
                range.firstDay === firstDay.field.value && range.lastDay === lastDay.field.value
              }
              onPress={() => selectRange(range)}
            />
          );
        })}
      </View>
      <TwoColumns first={first} second={second} />
    </>
  );
}
