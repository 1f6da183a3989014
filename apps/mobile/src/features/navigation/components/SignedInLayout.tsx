import { Stack } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { RouteRestorer } from '@/features/auth/components/RouteRestorer';
import { usePushEvents } from '@/features/push/hooks/usePushEvents';
import { usePushTokenUpload } from '@/features/push/hooks/usePushTokenUpload';
import { ToastHost } from '@/shared/components/feedback/ToastHost';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { ScreenStack } from './ScreenStack';
import { SideRail } from './SideRail';

export function SignedInLayout(): ReactNode {
  const isWideScreen = useIsWideScreen();
  const hasMounted = useDeferredValue(true, false);
  usePushEvents();
  usePushTokenUpload();
  return (
    <View className="flex-1 flex-row">
      {isWideScreen && <SideRail />}
      <View role="main" className="flex-1">
        <ScreenStack>
          <Stack.Screen name="(tabs)" />
          {/* Without `index`, a start at `/` renders the first tab at once instead of a redirect. */}
          <Stack.Protected guard={hasMounted}>
            <Stack.Screen name="index" />
          </Stack.Protected>
        </ScreenStack>
        <ToastHost />
        <RouteRestorer />
      </View>
    </View>
  );
}
