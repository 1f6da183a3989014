import { CODE_LENGTH } from '@centrespot/domain/auth/one-time-code';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { FieldFrame } from './FieldFrame';
import { INPUT_THEME_PROPS } from './input-theme';
import type { FormFieldProps } from './useSchemaForm';

interface CodeFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  onSubmit: () => unknown;
}

export function CodeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  onSubmit,
}: CodeFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, onChange } = field;
  const code: string = field.value;
  const isFilled = code.length === CODE_LENGTH;
  const validBorder = isFilled ? 'border-lime' : 'border-edge';

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View
        className={`min-h-[58px] flex-row items-center rounded-2xl border bg-raised px-4 ${fieldState.invalid ? 'border-red' : validBorder}`}
      >
        <Icon name="key-outline" tone={isFilled ? 'lime' : 'grey'} />
        <TextInput
          {...INPUT_THEME_PROPS}
          ref={ref}
          aria-label={label}
          aria-invalid={fieldState.invalid}
          value={code}
          // `maxLength` would cut a pasted "123 456" before the space is removed.
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onSubmitEditing={() => onSubmit()}
          autoFocus
          autoComplete="one-time-code"
          keyboardType="number-pad"
          maxFontSizeMultiplier={1.5}
          style={{ textAlign: 'center' }}
          className="min-w-0 flex-1 py-3 pr-3 font-bold text-code tracking-[8px] text-white"
        />
      </View>
    </FieldFrame>
  );
}
