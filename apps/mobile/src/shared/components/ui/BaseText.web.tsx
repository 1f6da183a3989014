import type { ReactNode } from 'react';
import type { BaseTextProps } from './BaseText';

function getOverflowClasses(numberOfLines: number | undefined): string {
  if (numberOfLines === undefined) return '';
  return numberOfLines === 1 ? 'max-w-full truncate' : 'clamped-text';
}

/** react-native-web gives each `Text` its own event and layout hooks, and a paint layer. */
export function BaseText({
  id,
  role,
  'aria-level': level,
  numberOfLines,
  className = '',
  children,
}: BaseTextProps): ReactNode {
  const Element = level === undefined ? 'span' : (`h${level}` as const);
  return (
    <Element
      id={id}
      role={role}
      aria-level={level}
      dir="auto"
      className={`base-text ${getOverflowClasses(numberOfLines)} ${className}`}
      style={{ WebkitLineClamp: numberOfLines }}
    >
      {children}
    </Element>
  );
}
