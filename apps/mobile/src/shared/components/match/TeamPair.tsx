import type { MatchView } from '@centrespot/domain/matches/types';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { InitialsDisc } from '../ui/InitialsDisc';
import { Text } from '../ui/Text';

/** The mean width of a letter of a team's name. */
const CHARACTER_WIDTH = 10;
/** The gutters, the card's padding and the gap between the names. */
const HORIZONTAL_SPACING = 86;
const MAX_COLUMN_WIDTH = 216;

/**
 * The teams' discs on either side of `children`. Each name has half the width beneath them or,
 * if that would split a word, a line of its own.
 */
export function TeamPair({
  match,
  children,
}: {
  match: MatchView;
  children: ReactNode;
}): ReactNode {
  const { homeTeam, awayTeam } = match;
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = Math.min((width - HORIZONTAL_SPACING) / 2, MAX_COLUMN_WIDTH);
  const isStacked = `${homeTeam.name} ${awayTeam.name}`
    .split(/[\s-]/)
    .some((word) => word.length * CHARACTER_WIDTH * fontScale > columnWidth);
  const nameClasses = isStacked ? '' : 'flex-1';
  return (
    <View className="w-full max-w-md gap-2 self-center">
      <View className="flex-row items-center gap-2">
        <InitialsDisc name={homeTeam.name} tone="lime" />
        <View className="flex-1 items-center">{children}</View>
        <InitialsDisc name={awayTeam.name} tone="cyan" />
      </View>
      <View className={isStacked ? 'gap-2' : 'flex-row gap-4'}>
        <Text weight="extrabold" className={nameClasses}>
          {homeTeam.name}
        </Text>
        <Text weight="extrabold" className={`text-right ${nameClasses}`}>
          {awayTeam.name}
        </Text>
      </View>
    </View>
  );
}
