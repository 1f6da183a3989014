import { getDayKey, groupEventsByDay } from '@centrespot/domain/calendar/events';
import type { CalendarView } from '@centrespot/domain/calendar/period';
import { useMemo } from 'react';
import { useWeekStart } from '@/shared/i18n/useWeekStart';
import { useAssignments } from '@/shared/sync/useAssignments';
import { useServerNow } from '@/shared/sync/useServerNow';
import type { Calendar } from '../calendar-days';

export function useCalendar(view: CalendarView): Calendar {
  const assignments = useAssignments();
  const weekStart = useWeekStart();
  const todayKey = getDayKey(useServerNow());
  const eventsByDay = useMemo(() => groupEventsByDay(assignments), [assignments]);
  return useMemo(
    () => ({ view, weekStart, todayKey, eventsByDay }),
    [view, weekStart, todayKey, eventsByDay],
  );
}
