import type { ReactNode } from 'react';
import { getColor, getTint, type Tone } from '../../styles/theme';
import { Box } from './Box';
import { Text } from './Text';

const TEXT_SIZES = { 30: 'caption', 44: 'secondary', 96: 'figure' } as const;

interface InitialsDiscProps {
  name: string;
  size?: keyof typeof TEXT_SIZES;
  tone?: Tone;
}

/** Returns the first letter of the first word and, if `count` is 2, of the last word. */
function getInitials(name: string, count: 1 | 2): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  const initials = count === 2 && letters.length > 1 ? [letters[0], letters.at(-1)] : [letters[0]];
  return initials.join('').toUpperCase();
}

export function InitialsDisc({ name, size = 44, tone = 'lime' }: InitialsDiscProps): ReactNode {
  return (
    <Box
      aria-hidden
      className="items-center justify-center rounded-full border"
      style={{
        width: size,
        height: size,
        backgroundColor: getTint(tone),
        borderColor: getColor(tone, 0.6),
      }}
    >
      <Text size={TEXT_SIZES[size]} weight="extrabold" tone={tone} allowFontScaling={false}>
        {getInitials(name, size === 30 ? 1 : 2)}
      </Text>
    </Box>
  );
}
