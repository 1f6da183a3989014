import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { getColor, type Tone } from '../../styles/theme';
import { useHasLargeText } from '../layout/useHasLargeText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-lime', tone: 'page' },
  secondary: { className: 'bg-raised', tone: 'white' },
  danger: { className: 'bg-red/10', tone: 'red' },
  warning: { className: 'bg-yellow', tone: 'page' },
  link: { className: '', tone: 'lime' },
} satisfies Record<string, { className: string; tone: Tone }>;

const SIZE_CLASSES = {
  regular: 'min-h-12 rounded-xl px-4',
  large: 'min-h-[54px] rounded-2xl px-3',
  pill: 'min-h-11 rounded-full px-4',
};

export interface ButtonProps {
  label: string;
  /** May return a promise, as `handleSubmit` does. The result is ignored. */
  onPress: () => unknown;
  /** Replaces `label` for screen readers where several buttons share one, and must contain it. */
  accessibleName?: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibleName,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactNode {
  const { className: variantClasses, tone } = VARIANTS[variant];
  const hasLargeText = useHasLargeText();
  return (
    <Pressable
      role="button"
      aria-label={accessibleName ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      // A busy button stays enabled, because disabling it would drop the keyboard focus.
      onPress={() => !isBusy && onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 py-2 active:opacity-70 ${SIZE_CLASSES[size]} ${variantClasses} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={getColor(tone)} />}
      {!isBusy && !hasLargeText && icon && <Icon name={icon} size={18} tone={tone} />}
      <Text
        size={size === 'pill' ? 'secondary' : 'body'}
        weight="bold"
        tone={tone}
        // Buttons are often pinned in pairs above the keyboard, where larger text leaves no room.
        maxFontSizeMultiplier={1.5}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
