import type { ReactNode } from 'react';
import { View } from 'react-native';
import { InitialsDisc } from '../ui/InitialsDisc';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface BarRowProps {
  name: string;
  count: number;
  maxCount: number;
}

export function BarRow({ name, count, maxCount }: BarRowProps): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3">
      <InitialsDisc name={name} size={30} tone="cyan" />
      <View className="flex-1 gap-1.5">
        <View className="flex-row justify-between gap-3">
          <Text size="secondary" weight="medium" numberOfLines={2} className="shrink">
            {name}
          </Text>
          <Text size="secondary" weight="bold" tone="cyan">
            {count}
          </Text>
        </View>
        <ProgressBar fraction={count / Math.max(maxCount, 1)} />
      </View>
    </View>
  );
}
