import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../styles/theme';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { ValueText } from '../ui/ValueText';

interface InfoRowProps {
  icon: IconName;
  label: string;
  value: string;
  tone?: Tone;
  trailing?: ReactNode;
}

export function InfoRow({ icon, label, value, tone = 'grey', trailing }: InfoRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <Text size="caption" tone="grey">
          {label}
        </Text>
        <ValueText value={value} />
      </View>
      {trailing}
    </View>
  );
}
