import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { LOCALES } from '@centrespot/domain/messages/languages';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, View } from 'react-native';
import { useFormatDate } from '../../i18n/useFormatDate';
import { useLanguage } from '../../i18n/useLanguage';
import { Sheet } from '../layout/Sheet';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { getFieldBoxClasses } from './FieldFrame';
import { PICKER_FORMATS, type PickerInputProps } from './picker-input';

/** Opens the system dialog on Android, and a wheel in a sheet on iOS. */
export function PickerInput({
  mode,
  label,
  value,
  onChange,
  hasError,
}: PickerInputProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { dateLocale } = LOCALES[useLanguage()];
  const [wheelDate, setWheelDate] = useState<Date | null>(null);
  const selectedDate = value === '' ? null : parse(value, PICKER_FORMATS[mode], new Date());
  const displayedText = selectedDate ? formatDate(selectedDate, mode) : t('common.form.choose');

  function confirmDate(date: Date): void {
    onChange(format(date, PICKER_FORMATS[mode]));
    setWheelDate(null);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    const initialDate = selectedDate ?? new Date();
    if (Platform.OS === 'ios') {
      setWheelDate(initialDate);
      return;
    }
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      is24Hour: true,
      onChange(event, date) {
        if (event.type === 'set' && date) confirmDate(date);
      },
    });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${displayedText}`}
        onPress={openPicker}
        className={`active:opacity-70 ${getFieldBoxClasses({ hasError })}`}
      >
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={18} />
        <Text tone={selectedDate ? 'white' : 'faint'} className="flex-1">
          {displayedText}
        </Text>
      </Pressable>
      {wheelDate && (
        <Sheet
          title={label}
          onClose={() => setWheelDate(null)}
          action={{ label: t('common.actions.done'), onPress: () => confirmDate(wheelDate) }}
        >
          <View className="items-center">
            <DateTimePicker
              mode={mode}
              display="spinner"
              locale={dateLocale.code}
              themeVariant="dark"
              value={wheelDate}
              onChange={(_event, date) => setWheelDate(date ?? wheelDate)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
