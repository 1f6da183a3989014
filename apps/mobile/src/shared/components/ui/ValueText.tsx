import { Fragment, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Text } from './Text';

const IS_WEB = Platform.OS === 'web';
const BREAK_OPPORTUNITY = IS_WEB ? <wbr /> : '\u200B';

/** The value of a labelled row. An e-mail address wraps before its @ or a dot, not inside a word. */
export function ValueText({ value }: { value: string }): ReactNode {
  const [firstPart, ...otherParts] = value.includes('@') ? value.split(/(?=[@.])/) : [value];
  return (
    // A phone would copy the zero-width spaces together with the address.
    <Text weight="medium" selectable={IS_WEB || otherParts.length === 0}>
      {firstPart}
      {otherParts.map((part, index) => (
        <Fragment key={index}>
          {BREAK_OPPORTUNITY}
          {part}
        </Fragment>
      ))}
    </Text>
  );
}
