import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type ViewProps } from 'react-native';

const DISMISS_DISTANCE = 80;

interface DragToDismiss {
  /** How far the sheet has been dragged down. */
  translateY: Animated.Value;
  /** For the view that can be dragged. */
  dragHandlers: ViewProps;
}

export function useDragToDismiss(onDismiss: () => void): DragToDismiss {
  const [translateY] = useState(() => new Animated.Value(0));
  const startYRef = useRef(0);

  function getDistance({ nativeEvent }: GestureResponderEvent): number {
    return Math.max(0, nativeEvent.pageY - startYRef.current);
  }

  function startDrag({ nativeEvent }: GestureResponderEvent): void {
    startYRef.current = nativeEvent.pageY;
  }

  function resetPosition(): void {
    Animated.timing(translateY, { toValue: 0, duration: 150, useNativeDriver: false }).start();
  }

  function endDrag(event: GestureResponderEvent): void {
    // A sheet that is saving, or that has unsaved input, stays open after `onDismiss`.
    resetPosition();
    if (getDistance(event) >= DISMISS_DISTANCE) onDismiss();
  }

  return {
    translateY,
    dragHandlers: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: startDrag,
      onResponderMove: (event) => translateY.setValue(getDistance(event)),
      onResponderRelease: endDrag,
      onResponderTerminate: resetPosition,
    },
  };
}
