import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwipeArea } from '@/features/calendar/components/SwipeArea';
import { Pager } from '@/shared/components/layout/Pager';
import { Dot } from '@/shared/components/ui/Dot';
import { PeriodStepper } from '@/shared/components/ui/PeriodStepper';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { countBlockedDays } from '../availability-days';
import type { AvailabilityMonth } from '../hooks/useAvailabilityMonth';
import { DayStateIcon } from './AvailabilityCell';
import { AvailabilityGrid } from './AvailabilityGrid';

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      {children}
      <Text size="caption" tone="grey">
        {label}
      </Text>
    </View>
  );
}

export function AvailabilityCalendar({
  schedule,
  selectedDay,
  pageIndex,
  hasPreviousMonth,
  getSelectedKeyAt,
  selectDay,
  stepMonth,
}: AvailabilityMonth): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const blockedDayCount = countBlockedDays(schedule, selectedDay.date);
  return (
    <>
      <PeriodStepper
        title={formatDate(selectedDay.date, 'monthAndYear')}
        caption={t('availability.blockedDayCount', { count: blockedDayCount })}
        previousLabel={t('calendar.previous.month')}
        nextLabel={t('calendar.next.month')}
        hasPrevious={hasPreviousMonth}
        onStep={stepMonth}
      />
      <SwipeArea onSwipe={stepMonth}>
        <View className="gap-2 rounded-2xl bg-card p-2">
          <View>
            <Pager
              pageIndex={pageIndex}
              renderPage={(offset) => (
                <AvailabilityGrid
                  schedule={schedule}
                  selectedKey={getSelectedKeyAt(offset)}
                  onSelectDay={selectDay}
                />
              )}
            />
          </View>
          <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 pb-1">
            {(['blocked', 'partlyBlocked'] as const).map((state) => (
              <LegendItem key={state} label={t(`availability.dayStates.${state}`)}>
                <DayStateIcon state={state} />
              </LegendItem>
            ))}
            <LegendItem label={t('availability.matchLegend')}>
              <Dot tone="lime" size={7} />
            </LegendItem>
          </View>
        </View>
      </SwipeArea>
    </>
  );
}
