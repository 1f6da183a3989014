import { hasAccess } from '@centrespot/domain/users/abilities';
import { Tabs, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { TabsFocusContext } from '@/shared/components/layout/FreezeWhileHidden';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { useCurrentUser } from '@/state/useCurrentUser';
import { DESTINATIONS } from '../destinations';
import { usePreloadedTabNames } from '../hooks/usePreloadedTabNames';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

export function TabsLayout(): ReactNode {
  const { role } = useCurrentUser();
  const isWideScreen = useIsWideScreen();
  const isFocused = useIsFocused();
  const preloadedNames = usePreloadedTabNames(role);
  return (
    <TabsFocusContext value={isFocused}>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        backBehavior="history"
        tabBar={({ state, navigation }) =>
          !isWideScreen && (
            <TabBar activeName={state.routes[state.index]?.name} navigation={navigation} />
          )
        }
      >
        {DESTINATIONS.map(({ name, access }) => (
          <Tabs.Protected key={name} guard={hasAccess(role, access)}>
            <Tabs.Screen name={name} options={{ lazy: !preloadedNames.includes(name) }} />
          </Tabs.Protected>
        ))}
      </Tabs>
    </TabsFocusContext>
  );
}
