import type { ReactNode } from 'react';
import type { Tone } from '../../styles/theme';
import { Box } from '../ui/Box';
import { InitialsDisc } from '../ui/InitialsDisc';
import { Text } from '../ui/Text';
import { PressableCard } from './PressableCard';

interface PersonCardProps {
  name: string;
  subtitle: string;
  /** The pills of the second line, such as role and status. */
  badges: ReactNode;
  tone?: Tone;
  isSelected?: boolean;
  /** A card with `onPress` is one button, so its `children` must hold no controls. */
  onPress?: () => void;
  children?: ReactNode;
}

export function PersonCard({
  name,
  subtitle,
  badges,
  tone,
  isSelected,
  onPress,
  children,
}: PersonCardProps): ReactNode {
  return (
    <PressableCard
      onPress={onPress}
      className={`grow gap-3 rounded-3xl border bg-card p-4 ${isSelected ? 'border-lime' : 'border-raised'}`}
    >
      <Box className="flex-row items-center gap-3">
        <InitialsDisc name={name} tone={tone} />
        <Box className="flex-1">
          <Text weight="extrabold" numberOfLines={2}>
            {name}
          </Text>
          {/* An e-mail address has no space at which to wrap. */}
          <Text size="secondary" tone="grey" numberOfLines={subtitle.includes(' ') ? 2 : 1}>
            {subtitle}
          </Text>
        </Box>
      </Box>
      <Box className="grow flex-row flex-wrap content-start items-center gap-2">{badges}</Box>
      {children}
    </PressableCard>
  );
}
