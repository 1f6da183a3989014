import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { Box } from '@/shared/components/ui/Box';
import { Choice } from '@/shared/components/ui/Choice';
import { Dot } from '@/shared/components/ui/Dot';
import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import type { AvailabilityDay, DayState } from '../availability-days';

const STATE_CLASSES: Record<DayState, string> = {
  past: 'opacity-40',
  available: '',
  partlyBlocked: 'bg-yellow/10',
  blocked: 'bg-red/15',
};

export function DayStateIcon({ state }: { state: DayState }): ReactNode {
  if (state === 'blocked') return <Icon name="ban-outline" tone="red" size={12} />;
  if (state === 'partlyBlocked') return <Icon name="time-outline" tone="yellow" size={12} />;
  return null;
}

interface AvailabilityCellProps {
  day: AvailabilityDay;
  /** False for the days that pad the month to whole weeks. */
  isInMonth: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function AvailabilityCell({
  day,
  isInMonth,
  isSelected,
  onPress,
}: AvailabilityCellProps): ReactNode {
  const { date, state, matchCount, isToday } = day;
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const isWideScreen = useIsWideScreen();
  const restingTone = isInMonth ? 'white' : 'grey';
  const nameParts = [
    formatDate(date, 'longDate'),
    t(`availability.dayStates.${state}`),
    matchCount > 0 && t('calendar.matchCount', { count: matchCount }),
  ];
  return (
    <Choice
      role="radio"
      isSelected={isSelected}
      isTabStop={isSelected}
      accessibleName={nameParts.filter(Boolean).join(', ')}
      isDisabled={state === 'past'}
      onPress={onPress}
      className="flex-1 rounded-xl p-px"
    >
      <Box
        className={`items-center justify-center gap-0.5 rounded-xl border ${isWideScreen ? 'min-h-16' : 'min-h-12'} ${isSelected ? 'border-lime' : 'border-transparent'} ${STATE_CLASSES[state]}`}
      >
        <Text
          size="secondary"
          weight={isToday ? 'extrabold' : 'medium'}
          tone={isToday ? 'lime' : restingTone}
          maxFontSizeMultiplier={1.4}
        >
          {date.getDate()}
        </Text>
        <Box className="h-3.5 flex-row items-center gap-0.5">
          <DayStateIcon state={state} />
          {matchCount > 0 && <Dot tone="lime" size={7} />}
        </Box>
      </Box>
    </Choice>
  );
}
