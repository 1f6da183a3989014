import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Tone } from '../../styles/theme';
import { useIsCompact } from '../layout/useIsCompact';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { ValueText } from '../ui/ValueText';

/** `trailing` moves to its own line if it would leave the text less than this. */
const MIN_TEXT_WIDTH = 96;

interface InfoRowProps {
  icon: IconName;
  label: string;
  value: string;
  tone?: Tone;
  trailing?: ReactNode;
}

export function InfoRow({ icon, label, value, tone = 'grey', trailing }: InfoRowProps): ReactNode {
  const isCompact = useIsCompact();
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      {!isCompact && <IconTile icon={icon} tone={tone} />}
      <View className="shrink grow" style={{ flexBasis: MIN_TEXT_WIDTH * Math.min(fontScale, 2) }}>
        <Text size="caption" tone="grey">
          {label}
        </Text>
        <ValueText value={value} />
      </View>
      {trailing}
    </View>
  );
}
