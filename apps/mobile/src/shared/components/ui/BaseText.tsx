import type { JSXElementConstructor } from 'react';
import { Text, type TextProps } from 'react-native';

type SupportedProp =
  | 'allowFontScaling'
  | 'children'
  | 'className'
  | 'id'
  | 'maxFontSizeMultiplier'
  | 'numberOfLines'
  | 'selectable';

export interface BaseTextProps extends Pick<TextProps, SupportedProp> {
  role?: 'heading' | 'alert' | 'status';
  'aria-level'?: 1 | 2 | 3;
}

export const BaseText: JSXElementConstructor<BaseTextProps> = Text;
