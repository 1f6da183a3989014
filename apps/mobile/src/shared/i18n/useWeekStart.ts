import type { Day } from 'date-fns';
import { useCalendars, Weekday } from 'expo-localization';

/** Returns the first day of the week in the device's locale, where Sunday is 0. */
export function useWeekStart(): Day {
  const [calendar] = useCalendars();
  return ((calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY) as Day;
}
