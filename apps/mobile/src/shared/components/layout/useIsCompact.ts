import { useWindowDimensions } from 'react-native';
import { useHasLargeText } from './useHasLargeText';

const REGULAR_WINDOW_MIN_WIDTH = 360;

/** True on the smallest phones and with large text, where a row's text needs its icon's width. */
export function useIsCompact(): boolean {
  const { width } = useWindowDimensions();
  return useHasLargeText() || width < REGULAR_WINDOW_MIN_WIDTH;
}
