import { hasAccess } from '@centrespot/domain/users/abilities';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { useCurrentUser } from '@/state/useCurrentUser';
import { DESTINATIONS } from '../destinations';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

export function TabsLayout(): ReactNode {
  const { role } = useCurrentUser();
  const isWideScreen = useIsWideScreen();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      backBehavior="history"
      tabBar={({ state }) =>
        !isWideScreen && <TabBar activeName={state.routes[state.index]?.name} />
      }
    >
      {DESTINATIONS.map(({ name, access }) => (
        <Tabs.Protected key={name} guard={hasAccess(role, access)}>
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
