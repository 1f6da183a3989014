import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerInput } from '@/shared/components/form/PickerInput';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Chip } from '@/shared/components/ui/Chip';
import { useFormatDate } from '@/shared/i18n/useFormatDate';

interface DayChipProps {
  /** `yyyy-MM-dd`, or undefined while no day is chosen. */
  date: string | undefined;
  onChange: (date: string) => void;
}

export function DayChip({ date, onChange }: DayChipProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const [enteredDate, setEnteredDate] = useState<string | null>(null);

  function confirmDate(confirmedDate: string): void {
    onChange(confirmedDate);
    setEnteredDate(null);
  }

  return (
    <>
      <Chip
        label={date === undefined ? t('matches.list.day') : formatDate(parseISO(date), 'shortDate')}
        isSelected={date !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setEnteredDate(date ?? '')}
      />
      {enteredDate !== null && (
        <Sheet
          title={t('matches.list.dayTitle')}
          icon="calendar-outline"
          onClose={() => setEnteredDate(null)}
          action={{
            label: t('matches.list.showDay'),
            isDisabled: enteredDate === '',
            onPress: () => confirmDate(enteredDate),
          }}
        >
          <PickerInput
            mode="date"
            label={t('matches.list.day')}
            value={enteredDate}
            onChange={setEnteredDate}
          />
        </Sheet>
      )}
    </>
  );
}
