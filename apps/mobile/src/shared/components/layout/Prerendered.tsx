import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';

const HIDDEN_CLASSES = 'absolute inset-0 overflow-hidden opacity-0 web:invisible';

interface PrerenderedProps {
  isVisible: boolean;
  /** Applies while visible. */
  className?: string;
  children: ReactNode;
}

/**
 * While hidden, renders `children` at low priority, so that showing them costs only a paint.
 * Unlike React's `Activity`, it keeps their layout, at the size of its parent.
 */
export function Prerendered({ isVisible, className = '', children }: PrerenderedProps): ReactNode {
  const deferredChildren = useDeferredValue(children, null);
  return (
    <View
      aria-hidden={!isVisible}
      className={isVisible ? className : HIDDEN_CLASSES}
      style={{ pointerEvents: isVisible ? 'auto' : 'none' }}
    >
      {isVisible ? children : deferredChildren}
    </View>
  );
}
