import type { MatchView } from '@centrespot/domain/matches/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InitialsDisc } from '../ui/InitialsDisc';
import { Text } from '../ui/Text';

/** The teams' discs on either side of `children`. Each name has half the width beneath them. */
export function TeamPair({
  match,
  children,
}: {
  match: MatchView;
  children: ReactNode;
}): ReactNode {
  const { homeTeam, awayTeam } = match;
  return (
    <View className="w-full max-w-md gap-2 self-center">
      <View className="flex-row items-center gap-2">
        <InitialsDisc name={homeTeam.name} tone="lime" />
        <View className="flex-1 items-center">{children}</View>
        <InitialsDisc name={awayTeam.name} tone="cyan" />
      </View>
      <View className="flex-row gap-4">
        <Text weight="extrabold" className="flex-1">
          {homeTeam.name}
        </Text>
        <Text weight="extrabold" className="flex-1 text-right">
          {awayTeam.name}
        </Text>
      </View>
    </View>
  );
}
