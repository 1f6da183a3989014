import { hasAccess } from '@centrespot/domain/users/abilities';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { useCurrentUser } from '@/state/useCurrentUser';
import { DESTINATIONS } from '../destinations';
import { TabBar } from './TabBar';

// The default on phones. On the web it takes inactive tabs out of the keyboard's focus order.
if (Platform.OS === 'web') enableScreens();

export function TabsLayout(): ReactNode {
  const { role } = useCurrentUser();
  const isWideScreen = useIsWideScreen();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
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
