import { getDayKey } from '@centrespot/domain/calendar/events';
import { CALENDAR_VIEWS, shiftPeriod, type CalendarView } from '@centrespot/domain/calendar/period';
import { parseISO } from 'date-fns/parseISO';
import { sumBy } from 'es-toolkit/math';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pager, type PageOffset } from '@/shared/components/layout/Pager';
import { Prerendered } from '@/shared/components/layout/Prerendered';
import { Chip } from '@/shared/components/ui/Chip';
import { PeriodStepper } from '@/shared/components/ui/PeriodStepper';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { listCalendarDays } from '../calendar-days';
import { useCalendar } from '../hooks/useCalendar';
import { PeriodPage } from './PeriodPage';
import { SwipeArea } from './SwipeArea';

/** One month, week or day, with the controls that change it. */
export function PeriodView({ view }: { view: CalendarView }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const calendar = useCalendar();
  const [pageIndex, setPageIndex] = useState(0);
  // Until a day is chosen, the selection follows today past midnight.
  const [chosenKey, setChosenKey] = useState<string | null>(null);
  const selectedKey = chosenKey ?? calendar.todayKey;
  const selectedDate = parseISO(selectedKey);
  const days = listCalendarDays(calendar, view, selectedKey);
  const matchCount = sumBy(days, ({ isInPeriod, events }) => (isInPeriod ? events.length : 0));
  const titles: Record<CalendarView, string> = {
    month: formatDate(selectedDate, 'monthAndYear'),
    week: t('calendar.weekTitle', {
      first: formatDate(days[0]?.date ?? selectedDate, 'dayAndMonth'),
      last: formatDate(days.at(-1)?.date ?? selectedDate, 'dayMonthAndYear'),
    }),
    day: formatDate(selectedDate, 'date'),
  };

  function getSelectedKeyAt(offset: PageOffset): string {
    return offset === 0 ? selectedKey : getDayKey(shiftPeriod(view, selectedDate, offset));
  }

  function stepPeriod(direction: -1 | 1): void {
    setChosenKey(getSelectedKeyAt(direction));
    setPageIndex(pageIndex + direction);
  }

  function renderPage(pageView: CalendarView, offset: PageOffset): ReactNode {
    // Only the pages that one press can reveal are worth preparing.
    if (pageView !== view && offset !== 0) return null;
    return (
      <PeriodPage
        calendar={calendar}
        view={pageView}
        selectedKey={getSelectedKeyAt(offset)}
        onSelectDay={setChosenKey}
      />
    );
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
        <Chip label={t('calendar.today')} onPress={() => setChosenKey(null)} />
        <Chip
          label={t('calendar.availability')}
          trailingIcon="chevron-forward"
          onPress={() => router.push('/availability')}
        />
      </View>
      <SwipeArea onSwipe={stepPeriod}>
        {CALENDAR_VIEWS.map((pageView) => (
          <Prerendered key={pageView} isVisible={pageView === view}>
            <Pager pageIndex={pageIndex} renderPage={(offset) => renderPage(pageView, offset)} />
          </Prerendered>
        ))}
      </SwipeArea>
    </>
  );
}
