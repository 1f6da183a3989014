import type { ReactNode } from 'react';
import { Box } from '@/shared/components/ui/Box';
import { Text } from '@/shared/components/ui/Text';
import { TEAM_COLUMN_WIDTH } from '../hooks/useTableLayout';

/** Each level's text keeps a contrast of 4.5 on its background. */
const HEAT_LEVELS = [
  { className: 'bg-card', tone: 'white' },
  { className: 'bg-cyan/20', tone: 'white' },
  { className: 'bg-cyan/40', tone: 'white' },
  { className: 'bg-cyan/60', tone: 'white' },
  { className: 'bg-cyan', tone: 'page' },
] as const;
const MAX_LEVEL = HEAT_LEVELS.length - 1;

export function HeatCell({ count, maxCount }: { count: number; maxCount: number }): ReactNode {
  // The scale spans at least MAX_LEVEL matches, so a single match never gets the brightest level.
  const levelIndex = Math.ceil((count / Math.max(maxCount, MAX_LEVEL)) * MAX_LEVEL);
  const { className, tone } = HEAT_LEVELS[levelIndex] ?? HEAT_LEVELS[0];
  return (
    <Box
      className={`h-11 items-center justify-center rounded-lg border border-page ${className}`}
      style={{ width: TEAM_COLUMN_WIDTH }}
    >
      {count > 0 && (
        <Text size="secondary" weight="bold" tone={tone} maxFontSizeMultiplier={1.4}>
          {count}
        </Text>
      )}
    </Box>
  );
}
