import type { ReactNode } from 'react';

/** A drag of this many points is no longer a press. */
export const ACTIVATION_DISTANCE = 20;
const SWIPE_DISTANCE = 50;

export interface SwipeAreaProps {
  onSwipe: (direction: -1 | 1) => void;
  children: ReactNode;
}

/** Reports 1 for a drag to the left and -1 for one to the right, if it was long enough. */
export function reportSwipe(translationX: number, onSwipe: SwipeAreaProps['onSwipe']): void {
  if (Math.abs(translationX) >= SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
}
