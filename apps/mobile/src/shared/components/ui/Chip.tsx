import type { ReactNode } from 'react';
import { PressableCard } from '../cards/PressableCard';
import { Box } from './Box';
import { Choice } from './Choice';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` and `checkbox` announce `isSelected`. A `button` opens something or acts at once. */
  role?: 'button' | 'radio' | 'checkbox';
  accessibleName?: string;
  isSelected?: boolean;
  count?: number;
  trailingIcon?: IconName;
}

/** Drawn 34 points high inside a 44 point target. */
export function Chip({
  label,
  onPress,
  role = 'button',
  accessibleName,
  isSelected = false,
  count,
  trailingIcon,
}: ChipProps): ReactNode {
  const tone = isSelected ? 'page' : 'grey';
  const targetProps = {
    onPress,
    accessibleName,
    className: 'min-h-11 min-w-11 max-w-72 justify-center rounded-full py-[5px]',
  };
  const content = (
    <Box
      className={`min-h-[34px] flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 ${isSelected ? 'border-lime bg-lime' : 'border-edge/50 bg-card'}`}
    >
      <Text size="secondary" weight="semibold" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {count !== undefined && (
        <Text
          size="caption"
          weight="extrabold"
          tone={isSelected ? 'page' : 'white'}
          className="shrink-0"
        >
          {count}
        </Text>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
    </Box>
  );

  if (role === 'button') return <PressableCard {...targetProps}>{content}</PressableCard>;
  return (
    <Choice {...targetProps} role={role} isSelected={isSelected}>
      {content}
    </Choice>
  );
}
