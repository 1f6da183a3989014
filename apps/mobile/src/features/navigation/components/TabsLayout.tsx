import { hasAccess } from '@centrespot/domain/users/abilities';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { useCurrentUser } from '@/state/useCurrentUser';
import { DESTINATIONS } from '../destinations';
import { usePreloadedTabNames } from '../hooks/usePreloadedTabNames';
import { renderScene } from './Scene';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactNode {
  const { role } = useCurrentUser();
  const isWideScreen = useIsWideScreen();
  const preloadedNames = usePreloadedTabNames(role);
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderScene}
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
  );
}
