import { use, useId, type ReactNode } from 'react';
import { Text, type TextProps } from '../ui/Text';
import { useTitleFocus } from './focus';
import { DetailPaneContext } from './useCloseScreen';
import { useDocumentTitle } from './useDocumentTitle';

/** A header never scrolls away, so its text grows less than the content's, as the system's bars do. */
export const MAX_HEADER_FONT_SCALE = 1.3;

/** A screen's first heading, which also names the browser tab and receives the keyboard focus. */
export function ScreenTitle({
  title,
  size,
}: {
  title: string;
  size: TextProps['size'];
}): ReactNode {
  const titleId = useId();
  const isInDetailPane = use(DetailPaneContext) !== null;
  useDocumentTitle(isInDetailPane ? undefined : title);
  useTitleFocus(titleId);
  return (
    <Text
      id={titleId}
      role="heading"
      aria-level={1}
      size={size}
      weight="bold"
      numberOfLines={2}
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
    >
      {title}
    </Text>
  );
}
