import { countCharacters } from '@centrespot/domain/common/text';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { FieldFrame, getFieldBoxClasses } from './FieldFrame';
import { INPUT_THEME_PROPS } from './input-theme';
import type { FormFieldProps } from './useSchemaForm';

type InputProps = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'keyboardType'
  | 'multiline'
  | 'placeholder'
>;

export const EMAIL_INPUT_PROPS = {
  icon: 'mail-outline',
  keyboardType: 'email-address',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const PHONE_INPUT_PROPS = { icon: 'call-outline', keyboardType: 'phone-pad' } as const;

interface TextFieldProps<Values extends FieldValues, Output>
  extends FormFieldProps<Values, Output>, InputProps {
  icon?: IconName;
  /** Shows a counter. Longer text is kept, and the schema reports it. */
  maxCharacters?: number;
  /** Called for the keyboard's return key. */
  onSubmit?: () => unknown;
}

/** Binds to a string value. */
export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const { control, name, label, hint, icon, maxCharacters, onSubmit, ...inputProps } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, onChange, onBlur } = field;
  const value: string = field.value;
  const [isFocused, setIsFocused] = useState(false);
  const counter =
    maxCharacters === undefined ? undefined : `${countCharacters(value.trim())}/${maxCharacters}`;

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message} counter={counter}>
      <View className={getFieldBoxClasses({ hasError: fieldState.invalid, isFocused })}>
        {icon && <Icon name={icon} size={18} tone={isFocused ? 'lime' : 'grey'} />}
        <TextInput
          {...INPUT_THEME_PROPS}
          {...inputProps}
          ref={ref}
          aria-label={label}
          aria-invalid={fieldState.invalid}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          onSubmitEditing={onSubmit && (() => onSubmit())}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 py-3 font-regular text-input text-white ${inputProps.multiline ? 'min-h-28' : ''}`}
        />
      </View>
    </FieldFrame>
  );
}
