import { useRef, type PointerEvent, type ReactNode } from 'react';
import { ACTIVATION_DISTANCE, reportSwipe, type SwipeAreaProps } from '../swipe';

/** Uses pointer events: Gesture Handler and Reanimated would add a quarter to the web bundle. */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactNode {
  const startX = useRef(0);

  // Capturing the pointer prevents its release from pressing the control beneath it.
  function handlePointerMove({ buttons, clientX, currentTarget, pointerId }: PointerEvent): void {
    const isDragging = buttons === 1 && Math.abs(clientX - startX.current) >= ACTIVATION_DISTANCE;
    if (isDragging) currentTarget.setPointerCapture(pointerId);
  }

  function handlePointerUp({ clientX, currentTarget, pointerId }: PointerEvent): void {
    if (currentTarget.hasPointerCapture(pointerId)) reportSwipe(clientX - startX.current, onSwipe);
  }

  return (
    <div
      className="relative select-none [touch-action:pan-y_pinch-zoom]"
      onPointerDown={({ clientX }) => (startX.current = clientX)}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
    >
      {children}
    </div>
  );
}
