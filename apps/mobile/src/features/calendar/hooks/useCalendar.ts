import { getDayKey, groupEventsByDay } from '@centrespot/domain/calendar/events';
import { useMemo } from 'react';
import { useWeekStart } from '@/shared/i18n/useWeekStart';
import { useAssignments } from '@/shared/sync/useAssignments';
import { useServerNow } from '@/shared/sync/useServerNow';
import type { Calendar } from '../calendar-days';

export function useCalendar(): Calendar {
  const assignments = useAssignments();
  const weekStart = useWeekStart();
  const todayKey = getDayKey(useServerNow());
  const eventsByDay = useMemo(() => groupEventsByDay(assignments), [assignments]);
  return useMemo(() => ({ weekStart, todayKey, eventsByDay }), [weekStart, todayKey, eventsByDay]);
}
