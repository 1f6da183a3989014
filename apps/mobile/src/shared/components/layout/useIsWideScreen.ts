import { Dimensions, useWindowDimensions } from 'react-native';

const WIDE_WINDOW_MIN_WIDTH = 900;
/** Excludes a large phone in landscape. Unlike the window's, the screen's height ignores a keyboard. */
const WIDE_SCREEN_MIN_HEIGHT = 500;

export function useIsWideScreen(): boolean {
  const { width } = useWindowDimensions();
  return (
    width >= WIDE_WINDOW_MIN_WIDTH && Dimensions.get('screen').height >= WIDE_SCREEN_MIN_HEIGHT
  );
}
