import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const ANIMATIONS = {
  fadeUp: {
    animationName: { from: { opacity: 0, transform: [{ translateY: 16 }] } },
    animationDuration: '350ms',
  },
  scaleIn: {
    animationName: { from: { opacity: 0, transform: [{ scale: 0.94 }] } },
    animationDuration: '200ms',
  },
  slideUp: {
    animationName: { from: { transform: [{ translateY: 400 }] } },
    animationDuration: '300ms',
  },
  fill: { animationName: { from: { width: '0%' } }, animationDuration: '500ms' },
  pulse: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
    animationDuration: '900ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
} as const;

interface MotionProps {
  animation: keyof typeof ANIMATIONS;
  delayMs?: number;
  style?: ViewStyle;
  children?: ReactNode;
}

/** A view that plays `animation` when it mounts, unless the user has reduced motion. */
export function Motion({ animation, delayMs = 0, style, children }: MotionProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const animationStyle = {
    ...ANIMATIONS[animation],
    animationDelay: `${delayMs}ms`,
    animationFillMode: 'backwards',
    animationTimingFunction: 'ease-out',
  } as const;
  return (
    <Animated.View style={[style, !isMotionReduced && animationStyle]}>{children}</Animated.View>
  );
}
