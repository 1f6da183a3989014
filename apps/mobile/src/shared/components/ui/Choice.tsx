import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { getChoiceKeyboardProps } from './choice-keyboard';

interface ChoiceProps {
  role: 'radio' | 'checkbox' | 'tab';
  isSelected: boolean;
  onPress: () => void;
  accessibleName?: string;
  /** False leaves the control to the arrow keys. One choice of each group must be a tab stop. */
  isTabStop?: boolean;
  isDisabled?: boolean;
  className: string;
  children: ReactNode;
}

/** An unstyled radio button, checkbox or tab, with the state and the keys that its role requires. */
export function Choice({
  role,
  isSelected,
  onPress,
  accessibleName,
  isTabStop = true,
  isDisabled = false,
  className,
  children,
}: ChoiceProps): ReactNode {
  return (
    <Pressable
      {...getChoiceKeyboardProps(isTabStop && !isDisabled)}
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'tab' ? undefined : isSelected}
      aria-selected={role === 'tab' ? isSelected : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`active:opacity-70 ${className}`}
    >
      {children}
    </Pressable>
  );
}
