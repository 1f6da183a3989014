import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SwipeArea } from '@/features/calendar/components/SwipeArea';
import { DayGrid } from '@/shared/components/layout/DayGrid';
import { Dot } from '@/shared/components/ui/Dot';
import { PeriodStepper } from '@/shared/components/ui/PeriodStepper';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import type { AvailabilityMonth } from '../hooks/useAvailabilityMonth';
import { AvailabilityCell, DayStateIcon } from './AvailabilityCell';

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

export function AvailabilityCalendar(props: AvailabilityMonth): ReactNode {
  const { days, selectedDay, hasPreviousMonth, selectDay, stepMonth } = props;
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const blockedDays = days.filter(
    ({ isInMonth, state, blocks }) => isInMonth && state !== 'past' && blocks.length > 0,
  );
  return (
    <>
      <PeriodStepper
        title={formatDate(selectedDay.date, 'monthAndYear')}
        caption={t('availability.blockedDayCount', { count: blockedDays.length })}
        previousLabel={t('calendar.previous.month')}
        nextLabel={t('calendar.next.month')}
        hasPrevious={hasPreviousMonth}
        onStep={stepMonth}
      />
      <SwipeArea onSwipe={stepMonth}>
        <View className="gap-2 rounded-2xl bg-card p-2">
          <DayGrid
            days={days}
            renderDay={(day) => (
              <AvailabilityCell
                day={day}
                isSelected={day.key === selectedDay.key}
                onPress={() => selectDay(day.key)}
              />
            )}
          />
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
