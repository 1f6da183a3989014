import type { ReactNode } from 'react';
import { Prerendered } from './Prerendered';

const PAGE_OFFSETS = [0, 1, -1] as const;
export type PageOffset = (typeof PAGE_OFFSETS)[number];

interface PagerProps {
  /** Changes by one with each step to an adjacent page, and may be negative. */
  pageIndex: number;
  renderPage: (offset: PageOffset) => ReactNode;
}

/** Shows one page, and renders the adjacent ones in the background so that a step only reveals one. */
export function Pager({ pageIndex, renderPage }: PagerProps): ReactNode {
  // The slots form a ring: a step leaves two of the three pages in their slots.
  return PAGE_OFFSETS.map((_, slotIndex) => {
    const offset = PAGE_OFFSETS.at((slotIndex - pageIndex) % PAGE_OFFSETS.length) ?? 0;
    return (
      <Prerendered key={slotIndex} isVisible={offset === 0}>
        {renderPage(offset)}
      </Prerendered>
    );
  });
}
