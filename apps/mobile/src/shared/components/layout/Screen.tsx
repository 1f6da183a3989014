import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/state/useIsOnline';
import { OfflineBar } from '../feedback/OfflineBar';
import { KeyboardAvoider } from './KeyboardAvoider';
import { DetailPaneContext } from './useCloseScreen';
import { useIsWideScreen } from './useIsWideScreen';

interface ScreenProps {
  header: ReactNode;
  /** Pinned beneath the content, above the keyboard. */
  footer?: ReactNode;
  /** A `ScrollArea` or a `List`, with any fixed toolbar before it. */
  children: ReactNode;
}

/** The frame of every signed-in screen: safe areas, keyboard, header, offline bar and footer. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isWideScreen = useIsWideScreen();
  const isInDetailPane = use(DetailPaneContext) !== null;
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined && !isWideScreen;
  const padding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: isWideScreen ? 0 : insets.left,
  };
  return (
    <KeyboardAvoider bottomInset={padding.paddingBottom} className="bg-page">
      <View className="flex-1" style={padding}>
        {header}
        {!isOnline && !isInDetailPane && <OfflineBar />}
        {children}
        {footer && (
          <View className="border-t border-raised">
            <View className="w-full max-w-2xl gap-3 self-center px-4 py-3">{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoider>
  );
}
