import type { ReactNode } from 'react';
import { getTint, type Tone } from '../../styles/theme';
import { Box } from './Box';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'lime',
  size = 42,
  isRound = false,
}: IconTileProps): ReactNode {
  return (
    <Box
      className={`items-center justify-center ${isRound ? 'rounded-full' : 'rounded-xl'}`}
      style={{ width: size, height: size, backgroundColor: getTint(tone) }}
    >
      <Icon name={icon} tone={tone} size={Math.round(size / 2)} />
    </Box>
  );
}
