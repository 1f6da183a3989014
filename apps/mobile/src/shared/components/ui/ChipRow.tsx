import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useIsWideScreen } from '../layout/useIsWideScreen';

/** Scrolls sideways from gutter to gutter on a phone. It wraps at a desk, where a mouse cannot. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const isWideScreen = useIsWideScreen();
  if (isWideScreen) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
