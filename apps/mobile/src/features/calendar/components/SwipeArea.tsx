import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { ACTIVATION_DISTANCE, reportSwipe, type SwipeAreaProps } from '../swipe';

export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactNode {
  const gesture = Gesture.Pan()
    .withTestId('calendar-swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => reportSwipe(translationX, onSwipe));

  return (
    <GestureHandlerRootView style={{ flex: 0 }}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
