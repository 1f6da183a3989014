import type { JSXElementConstructor, ReactNode } from 'react';
import { View } from 'react-native';

export interface BoxProps {
  className?: string;
  style?: { width?: number; height?: number; backgroundColor?: string; borderColor?: string };
  'aria-hidden'?: boolean;
  children?: ReactNode;
}

/** A `View` for the inside of repeated rows and cells. It has no events and no absolute children. */
export const Box: JSXElementConstructor<BoxProps> = View;
