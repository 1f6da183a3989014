import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../styles/theme';
import { Text } from '../ui/Text';

interface Figure {
  label: string;
  value: number;
  tone?: Tone;
}

/** The box in a sheet that sums something up in two or three numbers. */
export function FigureRow({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <View className="flex-row rounded-2xl bg-raised px-2 py-4">
      {figures.map(({ label, value, tone }) => (
        <View key={label} accessible className="flex-1 items-center">
          <Text size="figure" weight="extrabold" tone={tone} maxFontSizeMultiplier={1.2}>
            {value}
          </Text>
          <Text
            size="caption"
            weight="semibold"
            tone="grey"
            maxFontSizeMultiplier={1.5}
            className="text-center"
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
