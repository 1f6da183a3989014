import { listVisibleDays } from '@centrespot/domain/calendar/period';
import { getISODay } from 'date-fns/getISODay';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipField } from '@/shared/components/form/ChipField';
import { PickerField } from '@/shared/components/form/PickerField';
import { SwitchRow } from '@/shared/components/form/SwitchRow';
import { UnderlineTabs } from '@/shared/components/ui/UnderlineTabs';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { useWeekStart } from '@/shared/i18n/useWeekStart';
import { BLOCK_KINDS } from '../block-form';
import type { BlockForm } from '../hooks/useBlockForm';

/** Any week serves to name the weekdays. */
const REFERENCE_DAY = new Date(2024, 0, 1);

export function BlockDayFields({ control, values: { kind } }: BlockForm): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { field: kindField } = useController({ control, name: 'kind' });
  const weekdayOptions = listVisibleDays('week', REFERENCE_DAY, useWeekStart()).map((date) => ({
    value: getISODay(date),
    label: formatDate(date, 'shortWeekday'),
  }));
  return (
    <>
      <UnderlineTabs
        tabs={BLOCK_KINDS.map((value) => ({ value, label: t(`availability.form.kinds.${value}`) }))}
        value={kind}
        onChange={kindField.onChange}
      />
      {kind === 'weekly' && (
        <ChipField
          control={control}
          name="weekdays"
          label={t('availability.form.weekdays')}
          options={weekdayOptions}
        />
      )}
      <PickerField
        control={control}
        name="startDate"
        mode="date"
        label={t(kind === 'day' ? 'availability.form.day' : 'availability.form.firstDay')}
      />
      {kind !== 'day' && (
        <PickerField
          key={kind}
          control={control}
          name={`${kind}EndDate`}
          mode="date"
          label={t('availability.form.lastDay')}
          hint={t('availability.form.lastDayHint')}
          clearLabel={t('availability.form.clearLastDay')}
        />
      )}
    </>
  );
}

export function BlockHourFields({ control, values }: BlockForm): ReactNode {
  const { isAllDay, startTime, endTime } = values;
  const { t } = useTranslation();
  const { field: allDayField } = useController({ control, name: 'isAllDay' });
  const endsNextDay = endTime !== '' && endTime < startTime;
  return (
    <>
      <SwitchRow
        label={t('availability.period.allDay')}
        description={t('availability.form.allDayDescription')}
        value={isAllDay}
        onChange={allDayField.onChange}
      />
      {!isAllDay && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            <PickerField
              control={control}
              name="startTime"
              mode="time"
              label={t('availability.form.startTime')}
            />
          </View>
          <View className="flex-1">
            <PickerField
              control={control}
              name="endTime"
              mode="time"
              label={t('availability.form.endTime')}
              hint={endsNextDay ? t('availability.form.nextDayHint') : undefined}
            />
          </View>
        </View>
      )}
    </>
  );
}
