import type { ReactNode } from 'react';
import { ContentScrollView } from './ContentScrollView';
import { useIsWideScreen } from './useIsWideScreen';
import { useRefreshControl } from './useRefreshControl';

const WIDTH_CLASSES = { readable: 'max-w-2xl', wide: 'max-w-6xl' };

interface ScrollAreaProps {
  /** `wide` applies only on a wide screen. */
  width?: keyof typeof WIDTH_CLASSES;
  children: ReactNode;
}

/** A screen's scrolling content, with gutters, gaps and pull-to-refresh. */
export function ScrollArea({ width = 'readable', children }: ScrollAreaProps): ReactNode {
  const refreshControl = useRefreshControl();
  const isWideScreen = useIsWideScreen();
  return (
    <ContentScrollView
      refreshControl={refreshControl}
      contentClassName={`w-full gap-3 self-center p-4 pb-8 ${WIDTH_CLASSES[isWideScreen ? width : 'readable']}`}
    >
      {children}
    </ContentScrollView>
  );
}
