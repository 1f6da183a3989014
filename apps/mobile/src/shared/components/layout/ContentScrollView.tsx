import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type ScrollViewProps,
} from 'react-native';

/** Leaves room beneath a field for its hint or error. */
const FIELD_MARGIN = 40;

export interface ContentScrollViewProps extends Pick<ScrollViewProps, 'refreshControl'> {
  contentClassName: string;
  /** The space to keep visible beneath the focused field, such as for a button that follows it. */
  fieldMargin?: number;
  children: ReactNode;
}

/**
 * Keeps the focused field visible. `KeyboardAvoidingView` only makes this view shorter, and iOS
 * does not scroll when that happens.
 */
export function ContentScrollView({
  contentClassName,
  fieldMargin = FIELD_MARGIN,
  refreshControl,
  children,
}: ContentScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const field = TextInput.State.currentlyFocusedInput();
    if (!field || !contentRef.current) return;
    // The callback does not run for a field outside this view.
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + fieldMargin - layout.height);
      if (minOffset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerClassName="grow"
      onLayout={revealFocusedField}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
    >
      <View ref={contentRef} collapsable={false} className={contentClassName}>
        {children}
      </View>
    </ScrollView>
  );
}
