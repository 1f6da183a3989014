import { DAYS_PER_WEEK } from '@centrespot/domain/calendar/period';
import { chunk } from 'es-toolkit/array';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatDate } from '../../i18n/useFormatDate';
import { Text } from '../ui/Text';
import { useIsWideScreen } from './useIsWideScreen';

interface DayGridProps<Day> {
  /** Whole weeks. */
  days: Day[];
  /** Returns a `flex-1` radio button. */
  renderDay: (day: Day) => ReactNode;
}

/** A row per week, beneath the names of the weekdays. */
export function DayGrid<Day extends { date: Date }>({
  days,
  renderDay,
}: DayGridProps<Day>): ReactNode {
  const formatDate = useFormatDate();
  const isWideScreen = useIsWideScreen();
  return (
    <View role="radiogroup">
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
        <View
          key={rowIndex}
          className={`flex-row ${isWideScreen ? 'border-t border-raised py-0.5' : ''}`}
        >
          {week.map((day, columnIndex) => (
            <Fragment key={columnIndex}>{renderDay(day)}</Fragment>
          ))}
        </View>
      ))}
    </View>
  );
}
