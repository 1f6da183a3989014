import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import type { ReactNode } from 'react';
import { Box } from '@/shared/components/ui/Box';
import { Choice } from '@/shared/components/ui/Choice';
import { Dot } from '@/shared/components/ui/Dot';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { getTint, ROLE_TONES } from '@/shared/styles/theme';
import type { CalendarDay } from '../calendar-days';

interface MonthCellProps {
  day: CalendarDay;
  accessibleName: string;
  /** Replaces each event's dot by its time and home team. */
  showsTitles: boolean;
  onSelect: (dayKey: string) => void;
}

function EventTitle({ assignment: { match, role } }: { assignment: RefereeAssignment }): ReactNode {
  const formatDate = useFormatDate();
  return (
    <Box
      className="rounded-md px-1.5 py-0.5"
      style={{ backgroundColor: getTint(ROLE_TONES[role]) }}
    >
      <Text size="caption" weight="semibold" tone={ROLE_TONES[role]} numberOfLines={1}>
        {formatDate(match.kickoffAt, 'time')} {match.homeTeam.shortName}
      </Text>
    </Box>
  );
}

export function MonthCell({
  day,
  accessibleName,
  showsTitles,
  onSelect,
}: MonthCellProps): ReactNode {
  const { key, date, events, isToday, isSelected, isInPeriod } = day;
  const restingTone = isInPeriod ? 'white' : 'faint';
  return (
    <Choice
      role="radio"
      isSelected={isSelected}
      isTabStop={isSelected}
      accessibleName={accessibleName}
      onPress={() => onSelect(key)}
      className={`flex-1 gap-1 rounded-xl border p-1 ${showsTitles ? 'min-h-[68px]' : 'min-h-12'} ${isSelected ? 'border-lime' : 'border-transparent'}`}
    >
      <Text
        size="secondary"
        weight={isToday ? 'extrabold' : 'medium'}
        tone={isToday ? 'lime' : restingTone}
        maxFontSizeMultiplier={1.4}
        className="mt-0.5 text-center"
      >
        {date.getDate()}
      </Text>
      {events.length > 0 && (
        <Box className={showsTitles ? 'gap-0.5' : 'flex-row flex-wrap justify-center gap-0.5'}>
          {events.map((event, index) =>
            showsTitles ? (
              <EventTitle key={index} assignment={event} />
            ) : (
              <Dot key={index} tone={ROLE_TONES[event.role]} size={7} />
            ),
          )}
        </Box>
      )}
    </Choice>
  );
}
