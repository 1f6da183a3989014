import { useIsFocused } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';

/** True inside the tabs while no screen covers them. An inactive tab then still has its layout. */
export const TabsFocusContext = createContext(false);

/**
 * Wrap every FlashList in this. On the web a covered screen has `display: none`, where the list
 * would measure each row as zero points high and render all of them.
 */
export function FreezeWhileHidden({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const hasLayout = use(TabsFocusContext) || isFocused;
  return <Freeze freeze={Platform.OS === 'web' && !hasLayout}>{children}</Freeze>;
}
