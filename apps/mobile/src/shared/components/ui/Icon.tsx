import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { getColor, type Tone } from '../../styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control or text beside it carries the name. */
export function Icon({ name, size = 20, tone = 'grey' }: IconProps): ReactNode {
  // iOS builds a parent's name from its children, and would use the glyph in place of a missing label.
  return <Ionicons name={name} size={size} color={getColor(tone)} aria-hidden aria-label=" " />;
}
