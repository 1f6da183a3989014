import { toTimestamp } from '@centrespot/domain/common/time';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasLargeText } from '../layout/useHasLargeText';
import { FieldFrame } from './FieldFrame';
import { PickerInput } from './PickerInput';
import { PICKER_FORMATS } from './picker-input';
import type { FormFieldProps } from './useSchemaForm';

const LOCAL_FORMAT = `${PICKER_FORMATS.date}'T'${PICKER_FORMATS.time}`;

/** Returns a `Timestamp` if the parts name a real local time, and the parts as entered if not. */
function joinParts(date: string, time: string): string {
  const localDateTime = `${date}T${time}`;
  const instant = new Date(localDateTime);
  const isRealTime = isValid(instant) && format(instant, LOCAL_FORMAT) === localDateTime;
  return isRealTime ? toTimestamp(instant) : localDateTime;
}

/**
 * Binds to a `Timestamp`, or to an empty string at first, and edits it in the device's time zone.
 * An untouched value is submitted exactly as it was loaded.
 */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const isStacked = useHasLargeText();
  const value: string = field.value;
  const isTimestamp = value.endsWith('Z');
  const [date = '', time = ''] = (isTimestamp ? format(value, LOCAL_FORMAT) : value).split('T');

  function getErrorMessage(): string | undefined {
    if (!fieldState.error || isTimestamp) return fieldState.error?.message;
    return t(
      date !== '' && time !== '' ? 'validation.nonexistentTime' : 'common.form.dateAndTimeRequired',
    );
  }

  return (
    <FieldFrame label={label} hint={hint} error={getErrorMessage()}>
      <View className={isStacked ? 'gap-3' : 'flex-row flex-wrap gap-3'}>
        <View className={isStacked ? '' : 'grow basis-40'}>
          <PickerInput
            mode="date"
            label={t('common.form.date', { label })}
            value={date}
            hasError={fieldState.invalid}
            onChange={(newDate) => field.onChange(joinParts(newDate, time))}
          />
        </View>
        <View className={isStacked ? '' : 'grow basis-32'}>
          <PickerInput
            mode="time"
            label={t('common.form.time', { label })}
            value={time}
            hasError={fieldState.invalid}
            onChange={(newTime) => field.onChange(joinParts(date, newTime))}
          />
        </View>
      </View>
    </FieldFrame>
  );
}
