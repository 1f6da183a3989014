import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 20;
const SWIPE_DISTANCE = 50;

interface SwipeAreaProps {
  /** A swipe to the left reports 1, and one to the right -1. */
  onSwipe: (direction: -1 | 1) => void;
  children: ReactNode;
}

export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactNode {
  const [isSwiping, setIsSwiping] = useState(false);
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => setIsSwiping(true))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    })
    .onFinalize(() => setIsSwiping(false));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {children}
        {/* Releasing a mouse after a swipe would otherwise press the control beneath it. */}
        {isSwiping && <View className="absolute inset-0" />}
      </View>
    </GestureDetector>
  );
}
