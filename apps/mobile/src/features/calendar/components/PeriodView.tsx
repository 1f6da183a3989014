import type { CalendarView } from '@centrespot/domain/calendar/period';
import { sumBy } from 'es-toolkit/math';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayGrid } from '@/shared/components/layout/DayGrid';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { Chip } from '@/shared/components/ui/Chip';
import { PeriodStepper } from '@/shared/components/ui/PeriodStepper';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { useCalendarPeriod, type CalendarDay } from '../hooks/useCalendarPeriod';
import { DayAgenda } from './DayAgenda';
import { HourGrid } from './HourGrid';
import { MonthCell } from './MonthCell';
import { RoleLegend } from './RoleLegend';
import { SwipeArea } from './SwipeArea';

/** One month, week or day, with the controls that change it. */
export function PeriodView({ view }: { view: CalendarView }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const isWideScreen = useIsWideScreen();
  const { selectedDate, days, selectDay, selectToday, stepPeriod } = useCalendarPeriod(view);
  const selectedDay = days.find(({ isSelected }) => isSelected);
  const matchCount = sumBy(days, ({ isInPeriod, events }) => (isInPeriod ? events.length : 0));
  const titles: Record<CalendarView, string> = {
    month: formatDate(selectedDate, 'monthAndYear'),
    week: t('calendar.weekTitle', {
      first: formatDate(days[0]?.date ?? selectedDate, 'dayAndMonth'),
      last: formatDate(days.at(-1)?.date ?? selectedDate, 'dayMonthAndYear'),
    }),
    day: formatDate(selectedDate, 'date'),
  };

  function describeDay({ date, events }: CalendarDay): string {
    return `${formatDate(date, 'longDate')}, ${t('calendar.matchCount', { count: events.length })}`;
  }

  return (
    <>
      <PeriodStepper
        title={titles[view]}
        caption={t('calendar.matchCount', { count: matchCount })}
        previousLabel={t(`calendar.previous.${view}`)}
        nextLabel={t(`calendar.next.${view}`)}
        onStep={stepPeriod}
      />
      <View className="-my-1.5 flex-row flex-wrap justify-between gap-x-2">
        <Chip label={t('calendar.today')} onPress={selectToday} />
        <Chip
          label={t('calendar.availability')}
          trailingIcon="chevron-forward"
          onPress={() => router.push('/availability')}
        />
      </View>
      <SwipeArea onSwipe={stepPeriod}>
        <View className="gap-2 rounded-2xl bg-card p-2">
          {view === 'month' ? (
            <DayGrid
              days={days}
              renderDay={(day) => (
                <MonthCell
                  day={day}
                  accessibleName={describeDay(day)}
                  showsTitles={isWideScreen}
                  onSelect={selectDay}
                />
              )}
            />
          ) : (
            <HourGrid days={days} />
          )}
          <RoleLegend />
        </View>
      </SwipeArea>
      {view === 'month' && selectedDay && <DayAgenda day={selectedDay} />}
    </>
  );
}
