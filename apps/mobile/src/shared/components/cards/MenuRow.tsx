import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Tone } from '../../styles/theme';
import { useIsCompact } from '../layout/useIsCompact';
import { Icon, type IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface MenuRowProps {
  icon: IconName;
  label: string;
  description?: string;
  tone?: Tone;
  onPress: () => void;
}

/** A row of a menu sheet or an information card that opens something. */
export function MenuRow({ icon, label, description, tone, onPress }: MenuRowProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 flex-row items-center gap-3 rounded-xl active:opacity-70"
    >
      {!isCompact && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        {description !== undefined && (
          <Text size="caption" tone="grey">
            {description}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}
