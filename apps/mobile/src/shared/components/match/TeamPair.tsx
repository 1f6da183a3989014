import type { MatchView } from '@centrespot/domain/matches/types';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../styles/theme';
import { InitialsDisc } from '../ui/InitialsDisc';
import { Text } from '../ui/Text';

function TeamColumn({ name, tone }: { name: string; tone: Tone }): ReactNode {
  return (
    <View className="flex-1 items-center gap-2">
      <InitialsDisc name={name} tone={tone} />
      <Text size="secondary" weight="extrabold" className="w-full text-center">
        {name}
      </Text>
    </View>
  );
}

/** The home and away teams on either side of `children`. */
export function TeamPair({
  match,
  children,
}: {
  match: MatchView;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="flex-row items-start gap-1">
      <TeamColumn name={match.homeTeam.name} tone="lime" />
      <View className="min-h-11 max-w-[50%] items-center justify-center">{children}</View>
      <TeamColumn name={match.awayTeam.name} tone="cyan" />
    </View>
  );
}
