import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getColor, type Tone } from '../../styles/theme';
import { Motion } from './Motion';

/** Decorative: the figure that it illustrates stands beside it as text. */
export function ProgressBar({
  fraction,
  tone = 'cyan',
}: {
  fraction: number;
  tone?: Tone;
}): ReactNode {
  return (
    <View aria-hidden className="h-1.5 overflow-hidden rounded-full bg-raised">
      <Motion
        animation="fill"
        style={{
          width: `${fraction * 100}%`,
          height: '100%',
          borderRadius: 3,
          backgroundColor: getColor(tone),
        }}
      />
    </View>
  );
}
