import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { FieldFrame } from './FieldFrame';
import { PickerInput } from './PickerInput';
import type { PickerInputProps } from './picker-input';
import type { FormFieldProps } from './useSchemaForm';

interface PickerFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  mode: PickerInputProps['mode'];
  /** Adds a button that empties the field, which a phone's picker cannot do. */
  clearLabel?: string;
}

/** Binds to a wall-clock date or time in `PICKER_FORMATS[mode]`, or to an empty string. */
export function PickerField<Values extends FieldValues, Output>(
  props: PickerFieldProps<Values, Output>,
): ReactNode {
  const { control, name, label, hint, mode, clearLabel } = props;
  const { field, fieldState } = useController({ control, name });
  const value: string = field.value;
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <PickerInput
            mode={mode}
            label={label}
            value={value}
            hasError={fieldState.invalid}
            onChange={field.onChange}
          />
        </View>
        {clearLabel !== undefined && value !== '' && (
          <IconButton icon="close-outline" label={clearLabel} onPress={() => field.onChange('')} />
        )}
      </View>
    </FieldFrame>
  );
}
