import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface PressableCardProps {
  className: string;
  onPress?: () => void;
  accessibleName?: string;
  children: ReactNode;
}

/** A button when it has `onPress`, and a plain container otherwise. */
export function PressableCard({
  className,
  onPress,
  accessibleName,
  children,
}: PressableCardProps): ReactNode {
  if (!onPress) return <View className={className}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      onPress={() => onPress()}
      className={`active:opacity-70 ${className}`}
    >
      {children}
    </Pressable>
  );
}
