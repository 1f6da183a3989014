import { DAYS_PER_WEEK } from '@centrespot/domain/calendar/period';
import { chunk } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import type { CalendarDay } from '../hooks/useCalendarPeriod';
import { MonthCell } from './MonthCell';

interface MonthGridProps {
  days: CalendarDay[];
  onSelectDay: (dayKey: string) => void;
}

export function MonthGrid({ days, onSelectDay }: MonthGridProps): ReactNode {
  const formatDate = useFormatDate();
  const isWideScreen = useIsWideScreen();
  return (
    <View>
      <View aria-hidden className="flex-row py-1.5">
        {days.slice(0, DAYS_PER_WEEK).map(({ date }, columnIndex) => (
          <Text
            key={columnIndex}
            size="caption"
            weight="semibold"
            tone="grey"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center uppercase"
          >
            {formatDate(date, 'shortWeekday')}
          </Text>
        ))}
      </View>
      {/* Cells are keyed by position, so that a change of month updates them without remounting. */}
      {chunk(days, DAYS_PER_WEEK).map((week, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {week.map((day, columnIndex) => (
            <MonthCell
              key={columnIndex}
              day={day}
              showsTitles={isWideScreen}
              onPress={() => onSelectDay(day.key)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
