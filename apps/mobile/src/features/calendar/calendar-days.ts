import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { getDayKey } from '@centrespot/domain/calendar/events';
import { listVisibleDays, type CalendarView } from '@centrespot/domain/calendar/period';
import type { Day } from 'date-fns';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';

/** What every period of the calendar has in common. */
export interface Calendar {
  weekStart: Day;
  todayKey: string;
  eventsByDay: Record<string, RefereeAssignment[]>;
}

export interface CalendarDay {
  key: string;
  date: Date;
  events: RefereeAssignment[];
  isToday: boolean;
  isSelected: boolean;
  /** False for the days that pad a month to whole weeks. */
  isInPeriod: boolean;
}

/** Lists the days of the month, week or day that contains `selectedKey`. */
export function listCalendarDays(
  { weekStart, todayKey, eventsByDay }: Calendar,
  view: CalendarView,
  selectedKey: string,
): CalendarDay[] {
  const selectedDate = parseISO(selectedKey);
  return listVisibleDays(view, selectedDate, weekStart).map((date) => {
    const key = getDayKey(date);
    return {
      key,
      date,
      events: eventsByDay[key] ?? [],
      isToday: key === todayKey,
      isSelected: key === selectedKey,
      isInPeriod: view !== 'month' || isSameMonth(date, selectedDate),
    };
  });
}
