import { useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

interface KeyboardAvoiderProps {
  /** The safe-area padding at the bottom of `children`, which the keyboard may cover. */
  bottomInset: number;
  className?: string;
  children: ReactNode;
}

function subscribeToKeyboard(onChange: () => void): () => void {
  const showSubscription = Keyboard.addListener('keyboardDidShow', onChange);
  const hideSubscription = Keyboard.addListener('keyboardDidHide', onChange);
  return () => {
    showSubscription.remove();
    hideSubscription.remove();
  };
}

/** Fills its parent, which must start at the top of the window, and keeps `children` above the keyboard. */
export function KeyboardAvoider({
  bottomInset,
  className = '',
  children,
}: KeyboardAvoiderProps): ReactNode {
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Android's `keyboardDidHide` has a `screenY` that excludes the system bars. In an
      // edge-to-edge window, their height would remain as padding.
      enabled={Platform.OS !== 'android' || isKeyboardVisible}
      keyboardVerticalOffset={-bottomInset}
      className={`flex-1 ${className}`}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
