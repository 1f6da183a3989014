import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';

interface NavigationItemProps {
  icon: IconName;
  label: string;
  isActive: boolean;
  onPress: () => void;
  className: string;
}

export function NavigationItem({
  icon,
  label,
  isActive,
  onPress,
  className,
}: NavigationItemProps): ReactNode {
  const tone = isActive ? 'lime' : 'grey';
  return (
    <Pressable
      role="button"
      aria-label={label}
      // Browsers read `aria-current`, and phones `accessibilityState`.
      aria-current={isActive ? 'page' : undefined}
      accessibilityState={{ selected: isActive }}
      onPress={onPress}
      className={`min-h-[70px] items-center justify-center gap-1 rounded-2xl active:opacity-70 ${className}`}
    >
      <Icon name={icon} size={24} tone={tone} />
      <Text
        size="caption"
        weight="semibold"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Pressable>
  );
}
