import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { getColor, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  hasDot?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  hasDot,
  isBusy,
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full hover:bg-raised active:bg-raised ${isDisabled ? 'opacity-50' : ''}`}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={getColor('lime')} />
      ) : (
        <Icon name={icon} size={24} tone={tone} />
      )}
      {hasDot && (
        <View className="absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-page bg-green" />
      )}
    </Pressable>
  );
}
