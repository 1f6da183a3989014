import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getTint, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'lime',
  size = 42,
  isRound = false,
}: IconTileProps): ReactNode {
  return (
    <View
      className={`items-center justify-center ${isRound ? 'rounded-full' : 'rounded-xl'}`}
      style={{ width: size, height: size, backgroundColor: getTint(tone) }}
    >
      <Icon name={icon} tone={tone} size={Math.round(size / 2)} />
    </View>
  );
}
