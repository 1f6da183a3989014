import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

// A day is any `Date` within it, in the device's time zone.

export const CALENDAR_VIEWS = ['month', 'week', 'day'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];

export const DAYS_PER_WEEK = 7;

export function shiftPeriod(view: CalendarView, day: Date, direction: -1 | 1): Date {
  if (view === 'month') return addMonths(day, direction);
  return addDays(day, view === 'week' ? DAYS_PER_WEEK * direction : direction);
}

/** Lists the days that `view` displays around `day`. A month is padded to whole weeks. */
export function listVisibleDays(view: CalendarView, day: Date, weekStartsOn: Day): Date[] {
  if (view === 'day') return [day];
  const [firstDay, lastDay] = view === 'month' ? [startOfMonth(day), endOfMonth(day)] : [day, day];
  return eachDayOfInterval({
    start: startOfWeek(firstDay, { weekStartsOn }),
    end: endOfWeek(lastDay, { weekStartsOn }),
  });
}
