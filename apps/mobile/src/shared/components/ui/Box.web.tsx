import type { ReactNode } from 'react';
import type { BoxProps } from './Box';

/** react-native-web gives each `View` its own event and layout hooks, and a stacking context. */
export function Box({ className = '', ...props }: BoxProps): ReactNode {
  return <div {...props} className={`base-box ${className}`} />;
}
