import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { ContentScrollViewProps } from './ContentScrollView';

const TAB_STOP_SELECTOR = '[tabindex="0"], input, textarea';

/** Is a tab stop only while it overflows and holds no control from which a keyboard can scroll it. */
export function ContentScrollView({
  contentClassName,
  children,
}: ContentScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [isTabStop, setIsTabStop] = useState(false);

  function updateTabStop(): void {
    const element = scrollViewRef.current?.getScrollableNode() as HTMLElement | undefined;
    if (!element) return;
    const isOverflowing = element.scrollHeight > element.clientHeight;
    setIsTabStop(isOverflowing && element.querySelector(TAB_STOP_SELECTOR) === null);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={isTabStop ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
      onLayout={updateTabStop}
      onContentSizeChange={updateTabStop}
    >
      <View className={contentClassName}>{children}</View>
    </ScrollView>
  );
}
