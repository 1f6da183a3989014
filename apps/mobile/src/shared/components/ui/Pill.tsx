import type { ReactNode } from 'react';
import { getColor, getTint, type Tone } from '../../styles/theme';
import { Box } from './Box';
import { Dot } from './Dot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  hasDot?: boolean;
  isSolid?: boolean;
}

/** A label that cannot be pressed. For one that can, use `Button` with `size="pill"`. */
export function Pill({ label, tone = 'lime', icon, hasDot, isSolid }: PillProps): ReactNode {
  const contentTone = isSolid ? 'page' : tone;
  return (
    <Box
      className="max-w-full shrink flex-row items-center gap-1.5 rounded-full px-2.5 py-1"
      style={{ backgroundColor: isSolid ? getColor(tone) : getTint(tone) }}
    >
      {hasDot && <Dot tone={contentTone} size={6} />}
      {icon && <Icon name={icon} size={14} tone={contentTone} />}
      <Text size="caption" weight="bold" tone={contentTone} className="shrink">
        {label}
      </Text>
    </Box>
  );
}
