import { hasAccess } from '@centrespot/domain/users/abilities';
import { Tabs, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { TabsFocusContext } from '@/shared/components/layout/FreezeWhileHidden';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { useCurrentUser } from '@/state/useCurrentUser';
import { DESTINATIONS, listDestinations } from '../destinations';
import { usePreloadedTabCount } from '../hooks/usePreloadedTabCount';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

export function TabsLayout(): ReactNode {
  const { role } = useCurrentUser();
  const isWideScreen = useIsWideScreen();
  const isFocused = useIsFocused();
  const destinations = listDestinations(role);
  const preloadedCount = usePreloadedTabCount(destinations.length);
  const preloadedNames = destinations.slice(0, preloadedCount).map(({ name }) => name);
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
