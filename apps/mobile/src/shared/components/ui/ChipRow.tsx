import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

/** The width of `max-w-2xl`. In a wider window, the content stops short of the edges. */
const MAX_SCROLLING_WINDOW_WIDTH = 672;

/** Scrolls sideways from gutter to gutter on a phone. It wraps on a tablet and at a desk. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const { width } = useWindowDimensions();
  if (width > MAX_SCROLLING_WINDOW_WIDTH) {
    return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  }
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
