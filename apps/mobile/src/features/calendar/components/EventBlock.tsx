import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { formatFixture } from '@centrespot/domain/messages/match-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions } from 'react-native';
import { describeAssignment } from '@/features/assignment/describe-assignment';
import { useAssignmentSelection } from '@/features/assignment/hooks/useAssignmentSelection';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { getColor, ROLE_TONES } from '@/shared/styles/theme';

/** In a narrower window, a column of the week view is too narrow for a time such as 15:00. */
const MIN_WIDTH_FOR_TIME = 360;

interface EventBlockProps {
  assignment: RefereeAssignment;
  /** For a column of a phone's week view, which fits five characters. */
  isCompact: boolean;
}

export function EventBlock({ assignment, isCompact }: EventBlockProps): ReactNode {
  const { id, match, role } = assignment;
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { selectItem } = useAssignmentSelection();
  const time = formatDate(match.kickoffAt, 'time');
  const { width } = useWindowDimensions();
  const timeLines = width >= MIN_WIDTH_FOR_TIME ? [time] : time.split(/(?=:)/);
  const lines = isCompact
    ? [...timeLines, t(`common.roleAbbreviations.${role}`)]
    : [`${time} · ${t(`common.roles.${role}`)}`, formatFixture(match, t), match.stadium.name];

  return (
    <Pressable
      role="button"
      aria-label={describeAssignment(assignment, t, formatDate)}
      onPress={() => selectItem(id)}
      className={`flex-1 justify-center gap-0.5 overflow-hidden rounded-lg active:opacity-70 ${isCompact ? 'items-center' : 'px-2'}`}
      style={{ backgroundColor: getColor(ROLE_TONES[role]) }}
    >
      {lines.map((line, index) => (
        <Text
          key={index}
          size="caption"
          weight={index === 0 ? 'extrabold' : 'medium'}
          tone="page"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {line}
        </Text>
      ))}
    </Pressable>
  );
}
