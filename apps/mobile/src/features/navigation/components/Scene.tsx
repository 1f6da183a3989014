import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** On the web, takes an inactive screen out of the focus order and keeps its layout for its return. */
function Scene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <View
      className={`flex-1 web:[contain:strict] ${isFocused ? '' : 'web:[content-visibility:hidden]'}`}
    >
      {/* Inheriting the navigator's `pointer-events` would restyle the whole screen on each change. */}
      <View className="flex-1 web:pointer-events-auto">{children}</View>
    </View>
  );
}

/** The `screenLayout` of every navigator. */
export function renderScene({ children }: { children: ReactNode }): ReactElement {
  return <Scene>{children}</Scene>;
}
