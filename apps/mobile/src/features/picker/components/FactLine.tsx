import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import type { Tone } from '@/shared/styles/theme';

interface FactLineProps {
  icon: IconName;
  text: string;
  tone?: Tone;
}

export function FactLine({ icon, text, tone = 'grey' }: FactLineProps): ReactNode {
  return (
    <View className="shrink flex-row gap-1.5">
      <Icon name={icon} size={14} tone={tone} />
      <Text size="caption" tone={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}
