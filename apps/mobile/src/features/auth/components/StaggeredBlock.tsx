import type { ReactNode } from 'react';
import { Motion } from '@/shared/components/ui/Motion';

const STAGGER_MS = 110;

/** Fades up after the blocks with a lower `index`. */
export function StaggeredBlock({
  index,
  children,
}: {
  index: number;
  children: ReactNode;
}): ReactNode {
  return (
    <Motion animation="fadeUp" delayMs={index * STAGGER_MS} style={{ gap: 12 }}>
      {children}
    </Motion>
  );
}
