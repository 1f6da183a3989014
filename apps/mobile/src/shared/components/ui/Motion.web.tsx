import { mapValues } from 'es-toolkit/object';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ANIMATIONS, type MotionProps } from './animations';

const STYLES = StyleSheet.create(
  mapValues(ANIMATIONS, ({ keyframes, timing }) => ({ ...timing, animationKeyframes: keyframes })),
);

/** Uses the browser's own animations, which `global.css` turns off for reduced motion. */
export function Motion({ animation, delayMs = 0, style, children }: MotionProps): ReactNode {
  return (
    <View style={[style, STYLES[animation], { animationDelay: `${delayMs}ms` }]}>{children}</View>
  );
}
