import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getColor, type Tone } from '../../styles/theme';
import { useHasLargeText } from '../layout/useHasLargeText';
import { Motion } from '../ui/Motion';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { PressableCard } from './PressableCard';

interface FigureTileProps {
  icon: IconName;
  label: string;
  value: number | string;
  tone: Tone;
  onPress?: () => void;
}

/** Two tiles share a line of a `flex-row flex-wrap gap-3` container. */
export function FigureTile({ icon, label, value, tone, onPress }: FigureTileProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View
      role="group"
      aria-label={label}
      className={hasLargeText ? 'grow basis-72' : 'grow basis-2/5'}
    >
      <Motion animation="scaleIn" style={{ flexGrow: 1 }}>
        <PressableCard
          onPress={onPress}
          className="grow justify-between gap-2 overflow-hidden rounded-2xl bg-card p-3.5"
        >
          <View
            className="absolute left-0 right-0 top-0 h-0.5"
            style={{ backgroundColor: getColor(tone) }}
          />
          <View className="flex-row items-center gap-2">
            <IconTile icon={icon} tone={tone} size={32} />
            <Text size="caption" weight="semibold" tone="grey" className="flex-1 uppercase">
              {label}
            </Text>
          </View>
          <Text size="figure" weight="extrabold">
            {value}
          </Text>
        </PressableCard>
      </Motion>
    </View>
  );
}
