import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** On the web, takes an inactive tab out of the focus order and keeps its layout for its return. */
export function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <View
      className={`flex-1 web:[contain:strict] ${isFocused ? '' : 'web:[content-visibility:hidden]'}`}
    >
      {/* Inheriting the navigator's `pointer-events` would restyle the whole tab on each change. */}
      <View className="flex-1 web:pointer-events-auto">{children}</View>
    </View>
  );
}
