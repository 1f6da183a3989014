import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { getDayKey, groupEventsByDay } from '@centrespot/domain/calendar/events';
import {
  listVisibleDays,
  shiftPeriod,
  type CalendarView,
} from '@centrespot/domain/calendar/period';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, useState } from 'react';
import { useWeekStart } from '@/shared/i18n/useWeekStart';
import { useAssignments } from '@/shared/sync/useAssignments';
import { useServerNow } from '@/shared/sync/useServerNow';

export interface CalendarDay {
  key: string;
  date: Date;
  events: RefereeAssignment[];
  isToday: boolean;
  isSelected: boolean;
  /** False for the days that pad a month to whole weeks. */
  isInPeriod: boolean;
}

interface CalendarPeriod {
  selectedDate: Date;
  days: CalendarDay[];
  selectDay: (dayKey: string) => void;
  selectToday: () => void;
  stepPeriod: (direction: -1 | 1) => void;
}

export function useCalendarPeriod(view: CalendarView): CalendarPeriod {
  const assignments = useAssignments();
  const weekStart = useWeekStart();
  const todayKey = getDayKey(useServerNow());
  // Until a day is chosen, the selection follows today past midnight.
  const [chosenKey, setChosenKey] = useState<string | null>(null);
  const selectedKey = chosenKey ?? todayKey;
  const selectedDate = useMemo(() => parseISO(selectedKey), [selectedKey]);
  const eventsByDay = useMemo(() => groupEventsByDay(assignments), [assignments]);

  const days = useMemo(
    () =>
      listVisibleDays(view, selectedDate, weekStart).map((date) => {
        const key = getDayKey(date);
        return {
          key,
          date,
          events: eventsByDay[key] ?? [],
          isToday: key === todayKey,
          isSelected: key === selectedKey,
          isInPeriod: view !== 'month' || isSameMonth(date, selectedDate),
        };
      }),
    [view, selectedDate, weekStart, eventsByDay, todayKey, selectedKey],
  );

  return {
    selectedDate,
    days,
    selectDay: setChosenKey,
    selectToday: () => setChosenKey(null),
    stepPeriod: (direction) => setChosenKey(getDayKey(shiftPeriod(view, selectedDate, direction))),
  };
}
