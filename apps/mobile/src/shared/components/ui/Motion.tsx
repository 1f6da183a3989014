import type { ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { ANIMATIONS, type MotionProps } from './animations';

/** A view that plays `animation` when it mounts, unless the user has reduced motion. */
export function Motion({ animation, delayMs = 0, style, children }: MotionProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const { keyframes, timing } = ANIMATIONS[animation];
  const animationStyle = {
    ...timing,
    animationName: keyframes,
    animationDelay: `${delayMs}ms`,
  } as const;
  return (
    <Animated.View style={[style, !isMotionReduced && animationStyle]}>{children}</Animated.View>
  );
}
