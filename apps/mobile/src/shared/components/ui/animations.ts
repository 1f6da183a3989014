import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

const ENTRANCE = { animationFillMode: 'backwards', animationTimingFunction: 'ease-out' } as const;
const LOOP = { animationDirection: 'alternate', animationIterationCount: 'infinite' } as const;

/** CSS animations, which Reanimated runs on a phone and the browser runs on the web. */
export const ANIMATIONS = {
  fadeUp: {
    keyframes: { from: { opacity: 0, transform: 'translateY(16px)' } },
    timing: { ...ENTRANCE, animationDuration: '350ms' },
  },
  scaleIn: {
    keyframes: { from: { opacity: 0, transform: 'scale(0.94)' } },
    timing: { ...ENTRANCE, animationDuration: '200ms' },
  },
  slideUp: {
    keyframes: { from: { opacity: 0, transform: 'translateY(400px)' } },
    timing: { ...ENTRANCE, animationDuration: '300ms' },
  },
  fill: {
    keyframes: { from: { width: '0%' } },
    timing: { ...ENTRANCE, animationDuration: '500ms' },
  },
  pulse: {
    keyframes: { from: { opacity: 1 }, to: { opacity: 0.4 } },
    timing: { ...LOOP, animationDuration: '900ms' },
  },
} as const;

export interface MotionProps {
  animation: keyof typeof ANIMATIONS;
  delayMs?: number;
  style?: ViewStyle;
  children?: ReactNode;
}
