import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

/**
 * Wrap every FlashList in this. On the web a covered screen has `display: none`, where the list
 * would measure each row as zero points high and render all of them.
 */
export function FreezeWhileHidden({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return <Freeze freeze={Platform.OS === 'web' && !isFocused}>{children}</Freeze>;
}
