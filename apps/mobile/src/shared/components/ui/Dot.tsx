import type { ReactNode } from 'react';
import { getColor, type Tone } from '../../styles/theme';
import { Box } from './Box';

export function Dot({ tone, size = 8 }: { tone: Tone; size?: number }): ReactNode {
  return (
    <Box
      className="rounded-full"
      style={{ width: size, height: size, backgroundColor: getColor(tone) }}
    />
  );
}
