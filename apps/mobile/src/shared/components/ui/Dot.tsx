import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getColor, type Tone } from '../../styles/theme';

export function Dot({ tone, size = 8 }: { tone: Tone; size?: number }): ReactNode {
  return (
    <View
      className="rounded-full"
      style={{ width: size, height: size, backgroundColor: getColor(tone) }}
    />
  );
}
