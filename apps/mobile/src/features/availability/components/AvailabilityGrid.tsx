import { listVisibleDays } from '@centrespot/domain/calendar/period';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { DayGrid } from '@/shared/components/layout/DayGrid';
import { useWeekStart } from '@/shared/i18n/useWeekStart';
import { buildAvailabilityDay, type Schedule } from '../availability-days';
import { AvailabilityCell } from './AvailabilityCell';

interface AvailabilityGridProps {
  schedule: Schedule;
  selectedKey: string;
  onSelectDay: (dayKey: string) => void;
}

/** The month that contains `selectedKey`. */
export function AvailabilityGrid({
  schedule,
  selectedKey,
  onSelectDay,
}: AvailabilityGridProps): ReactNode {
  const weekStart = useWeekStart();
  const selectedDate = parseISO(selectedKey);
  const dates = listVisibleDays('month', selectedDate, weekStart);
  return (
    <DayGrid
      days={dates.map((date) => buildAvailabilityDay(schedule, date))}
      renderDay={(day) => (
        <AvailabilityCell
          day={day}
          isInMonth={isSameMonth(day.date, selectedDate)}
          isSelected={day.key === selectedKey}
          onPress={() => onSelectDay(day.key)}
        />
      )}
    />
  );
}
