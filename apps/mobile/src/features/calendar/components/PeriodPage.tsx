import type { CalendarView } from '@centrespot/domain/calendar/period';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayGrid } from '@/shared/components/layout/DayGrid';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { listCalendarDays, type Calendar, type CalendarDay } from '../calendar-days';
import { DayAgenda } from './DayAgenda';
import { HourGrid } from './HourGrid';
import { MonthCell } from './MonthCell';
import { RoleLegend } from './RoleLegend';

interface PeriodPageProps {
  calendar: Calendar;
  view: CalendarView;
  selectedKey: string;
  onSelectDay: (dayKey: string) => void;
}

/** The grid of one month, week or day and, beneath a month, the selected day's matches. */
export function PeriodPage({
  calendar,
  view,
  selectedKey,
  onSelectDay,
}: PeriodPageProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const isWideScreen = useIsWideScreen();
  const days = listCalendarDays(calendar, view, selectedKey);
  const selectedDay = days.find(({ isSelected }) => isSelected);
  const isMonth = view === 'month';

  function describeDay({ date, events }: CalendarDay): string {
    return `${formatDate(date, 'longDate')}, ${t('calendar.matchCount', { count: events.length })}`;
  }

  return (
    <View className="gap-3">
      <View className="gap-2 rounded-2xl bg-card p-2">
        {isMonth ? (
          <DayGrid
            days={days}
            renderDay={(day) => (
              <MonthCell
                day={day}
                accessibleName={describeDay(day)}
                showsTitles={isWideScreen}
                onSelect={onSelectDay}
              />
            )}
          />
        ) : (
          <HourGrid days={days} />
        )}
        <RoleLegend />
      </View>
      {isMonth && selectedDay && <DayAgenda day={selectedDay} />}
    </View>
  );
}
