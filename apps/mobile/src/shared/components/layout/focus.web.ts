import { useIsFocused } from 'expo-router';
import { use, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { DetailPaneContext } from './useCloseScreen';

/** False for an element that is unmounted, or on a screen that another one covers. */
function isRendered(element: Element | null | undefined): element is HTMLElement {
  return (
    element instanceof HTMLElement &&
    element !== document.body &&
    element.isConnected &&
    element.closest('[aria-hidden=true]') === null
  );
}

function focusElement(element: Element | null | undefined): void {
  if (!isRendered(element)) return;
  if (element.matches('h1')) element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

/** An open sheet traps the focus, and recovers it by itself. */
function isSheetOpen(): boolean {
  return document.querySelector('[aria-modal=true]') !== null;
}

function isFocusLost(): boolean {
  return !isRendered(document.activeElement) && !isSheetOpen();
}

/** The last title is the detail pane's, where there is one. */
function recoverLostFocus(): void {
  if (isFocusLost()) focusElement([...document.querySelectorAll('h1')].findLast(isRendered));
}

/**
 * Focuses the title of a screen or detail pane when it opens. When the user comes back to a
 * screen, focuses the control from which they left it.
 */
export function useTitleFocus(titleId: string): void {
  const isScreenActive = useIsFocused();
  const isInDetailPane = use(DetailPaneContext) !== null;
  const lastFocusedRef = useRef<Element>(null);

  useLayoutEffect(() => {
    if (!isScreenActive) return;
    const frameId = requestAnimationFrame(() => {
      const shouldMoveFocus = isInDetailPane ? !isSheetOpen() : isFocusLost();
      if (!shouldMoveFocus) return;
      focusElement([lastFocusedRef.current, document.getElementById(titleId)].find(isRendered));
    });
    return () => {
      cancelAnimationFrame(frameId);
      lastFocusedRef.current = document.activeElement;
    };
  }, [isScreenActive, isInDetailPane, titleId]);
}

/** On unmount, focuses the control that opened the caller or, if that has gone, the screen's title. */
export function useFocusReturn(): void {
  // Read during the first render, before a child's `autoFocus` replaces it.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (!isRendered(document.activeElement)) focusElement(opener);
      // Two frames, so that `useTitleFocus` goes first when the screen closes too.
      requestAnimationFrame(() => requestAnimationFrame(recoverLostFocus));
    },
    [opener],
  );
}
