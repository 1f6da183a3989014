import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { renderScene } from './Scene';

const SCREEN_OPTIONS = {
  headerShown: false,
  // On the web, the screen beneath a card gets `display: none`. That discards its layout, and a
  // list in it would measure each row as zero points high and render all of them.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

export function ScreenStack({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Stack screenOptions={SCREEN_OPTIONS} screenLayout={renderScene}>
      {children}
    </Stack>
  );
}
