import { range } from 'es-toolkit/math';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Motion } from '../ui/Motion';
import { Spinner } from './Spinner';

/** Card-shaped placeholders around a spinner. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  return (
    <View>
      <Motion animation="pulse" style={{ gap: 8 }}>
        {range(cardCount).map((index) => (
          <View
            key={index}
            className="h-28 justify-center gap-3 rounded-2xl border border-raised bg-card p-4"
          >
            <View className="h-4 w-2/5 rounded-full bg-raised" />
            <View className="h-3 w-1/4 rounded-full bg-raised" />
          </View>
        ))}
      </Motion>
      <Spinner className="absolute left-0 right-0 top-0 h-28 justify-center" />
    </View>
  );
}
