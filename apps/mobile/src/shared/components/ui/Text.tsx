import type { ReactNode } from 'react';
import type { Tone } from '../../styles/theme';
import { BaseText, type BaseTextProps } from './BaseText';

const SIZE_CLASSES = {
  caption: 'text-xs',
  secondary: 'text-sm',
  body: 'text-base',
  section: 'text-lg',
  header: 'text-xl',
  title: 'text-2xl',
  figure: 'text-figure',
};

/** Headings start large, so they grow less with the system's text size, as the system's own do. */
const MAX_FONT_SCALES: Record<keyof typeof SIZE_CLASSES, number> = {
  caption: 2,
  secondary: 2,
  body: 2,
  section: 1.8,
  header: 1.65,
  title: 1.5,
  figure: 1.3,
};

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};

export interface TextProps extends BaseTextProps {
  size?: keyof typeof SIZE_CLASSES;
  weight?: keyof typeof WEIGHT_CLASSES;
  tone?: Tone;
}

/** Size, weight and tone are props. Use `className` for layout, alignment and case. */
export function Text({
  size = 'body',
  weight = 'regular',
  tone = 'white',
  className = '',
  ...props
}: TextProps): ReactNode {
  return (
    <BaseText
      maxFontSizeMultiplier={MAX_FONT_SCALES[size]}
      {...props}
      className={`min-w-0 ${SIZE_CLASSES[size]} ${WEIGHT_CLASSES[weight]} text-${tone} ${className}`}
    />
  );
}
