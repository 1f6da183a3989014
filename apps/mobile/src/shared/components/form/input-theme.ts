import { Platform, type TextInputProps } from 'react-native';
import { getColor } from '../../styles/theme';

export const INPUT_THEME_PROPS = {
  keyboardAppearance: 'dark',
  placeholderTextColor: getColor('faint'),
  // iOS takes the caret and a translucent highlight from `selectionColor`. Android paints the
  // highlight as given, and has a prop each for the caret and the handles.
  selectionColor: Platform.OS === 'ios' ? getColor('lime') : getColor('lime', 0.35),
  cursorColor: getColor('lime'),
  selectionHandleColor: getColor('lime'),
  maxFontSizeMultiplier: 2,
} satisfies TextInputProps;
