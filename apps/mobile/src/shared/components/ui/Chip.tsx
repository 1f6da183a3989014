import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` and `checkbox` announce `isSelected`. A `button` opens something or acts at once. */
  role?: 'button' | 'radio' | 'checkbox';
  accessibleName?: string;
  isSelected?: boolean;
  count?: number;
  trailingIcon?: IconName;
}

/** Drawn 34 points high inside a 44 point target. */
export function Chip({
  label,
  onPress,
  role = 'button',
  accessibleName,
  isSelected = false,
  count,
  trailingIcon,
}: ChipProps): ReactNode {
  const tone = isSelected ? 'page' : 'grey';
  return (
    <Pressable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-h-11 justify-center rounded-full active:opacity-70"
    >
      <View
        className={`min-h-[34px] flex-row items-center gap-1.5 rounded-full border px-3.5 ${isSelected ? 'border-lime bg-lime' : 'border-raised bg-card'}`}
      >
        <Text size="secondary" weight="semibold" tone={tone} numberOfLines={1} className="max-w-56">
          {label}
        </Text>
        {count !== undefined && (
          <Text size="caption" weight="extrabold" tone={isSelected ? 'page' : 'white'}>
            {count}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
      </View>
    </Pressable>
  );
}
