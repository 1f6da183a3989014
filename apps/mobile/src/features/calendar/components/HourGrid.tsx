import {
  EVENT_DURATION_HOURS,
  listGridHours,
  positionEvents,
} from '@centrespot/domain/calendar/events';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { Box } from '@/shared/components/ui/Box';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import type { CalendarDay } from '../calendar-days';
import { EventBlock } from './EventBlock';

const HOUR_HEIGHT = 36;

function DayHeading({ day }: { day: CalendarDay }): ReactNode {
  const formatDate = useFormatDate();
  return (
    <Box className="flex-1 items-center">
      <Text
        size="caption"
        weight="semibold"
        tone={day.isToday ? 'lime' : 'grey'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="uppercase"
      >
        {formatDate(day.date, 'shortWeekday')}
      </Text>
      <Text
        size="secondary"
        weight="bold"
        tone={day.isToday ? 'lime' : 'white'}
        maxFontSizeMultiplier={1.4}
      >
        {formatDate(day.date, 'dayOfMonth')}
      </Text>
    </Box>
  );
}

/** The week and day views: a column per day, with each event at its wall-clock time. */
export function HourGrid({ days }: { days: CalendarDay[] }): ReactNode {
  const isWideScreen = useIsWideScreen();
  const hours = listGridHours(days.flatMap(({ events }) => events));
  const [firstHour = 0] = hours;
  const isWeek = days.length > 1;

  return (
    <View>
      <View className="ml-7 flex-row py-1.5">
        {isWeek && days.map((day) => <DayHeading key={day.key} day={day} />)}
      </View>
      <View>
        {hours.map((hour) => (
          <Box key={hour} aria-hidden className="flex-row" style={{ height: HOUR_HEIGHT }}>
            <Text size="caption" tone="faint" allowFontScaling={false} className="-mt-2 w-7 pl-1">
              {String(hour % 24).padStart(2, '0')}
            </Text>
            <Box className="flex-1 border-t border-raised" />
          </Box>
        ))}
        <View className="absolute inset-0 left-7 flex-row">
          {days.map(({ key, events }) => (
            <View key={key} className="flex-1 border-l border-raised">
              {positionEvents(events).map(({ assignment, startHour, columnIndex, columnCount }) => (
                <View
                  key={assignment.id}
                  className="absolute p-px"
                  style={{
                    top: (startHour - firstHour) * HOUR_HEIGHT,
                    height: EVENT_DURATION_HOURS * HOUR_HEIGHT,
                    left: `${(100 * columnIndex) / columnCount}%`,
                    width: `${100 / columnCount}%`,
                  }}
                >
                  <EventBlock assignment={assignment} isCompact={isWeek && !isWideScreen} />
                </View>
              ))}
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
