import { dateField } from '@centrespot/domain/availability/schemas';
import { createObjectSchema } from '@centrespot/domain/common/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '@/shared/components/form/PickerField';
import { useSchemaForm } from '@/shared/components/form/useSchemaForm';
import { Sheet } from '@/shared/components/layout/Sheet';
import type { DayRange } from '../board-scope';

const dayRangeSchema = createObjectSchema({
  firstDay: dateField.required(),
  lastDay: dateField.required(),
});

interface DayRangeSheetProps {
  dayRange: DayRange;
  onSelect: (dayRange: DayRange) => void;
  onClose: () => void;
}

export function DayRangeSheet({ dayRange, onSelect, onClose }: DayRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useSchemaForm(dayRangeSchema, dayRange);

  function submitRange(range: DayRange): void {
    if (range.lastDay < range.firstDay) {
      setError('lastDay', { message: t('validation.endBeforeStart') });
      return;
    }
    onSelect(range);
    onClose();
  }

  return (
    <Sheet
      title={t('board.scope.datesTitle')}
      icon="calendar-outline"
      action={{ label: t('board.scope.showMatches'), onPress: handleSubmit(submitRange) }}
      onClose={onClose}
    >
      <PickerField
        control={control}
        name="firstDay"
        mode="date"
        label={t('board.scope.firstDay')}
      />
      <PickerField control={control} name="lastDay" mode="date" label={t('board.scope.lastDay')} />
    </Sheet>
  );
}
