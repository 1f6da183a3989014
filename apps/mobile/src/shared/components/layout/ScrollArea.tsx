import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useRefreshControl } from './useRefreshControl';

const WIDTH_CLASSES = { readable: 'max-w-2xl', wide: 'max-w-6xl' };

interface ScrollAreaProps {
  width?: keyof typeof WIDTH_CLASSES;
  children: ReactNode;
}

/** A screen's scrolling content, with gutters, gaps and pull-to-refresh. */
export function ScrollArea({ width = 'readable', children }: ScrollAreaProps): ReactNode {
  const refreshControl = useRefreshControl();
  return (
    // `tabIndex` lets a keyboard scroll content that holds no control.
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
      <View className={`w-full gap-3 self-center p-4 pb-8 ${WIDTH_CLASSES[width]}`}>
        {children}
      </View>
    </ScrollView>
  );
}
