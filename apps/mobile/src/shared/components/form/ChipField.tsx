import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../ui/Chip';
import { FieldFrame } from './FieldFrame';
import type { FormFieldProps } from './useSchemaForm';

interface ChipFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  options: readonly { value: string | number | null; label: string }[];
}

/** A few options, all visible. An array value makes them checkboxes; any other, radio buttons. */
export function ChipField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: ChipFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const isMultiple = Array.isArray(field.value);
  const selectedValues: unknown[] = [field.value].flat();

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        className="flex-row flex-wrap gap-x-2"
      >
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={selectedValues.includes(option.value)}
            onPress={() =>
              field.onChange(isMultiple ? xor(selectedValues, [option.value]) : option.value)
            }
          />
        ))}
      </View>
    </FieldFrame>
  );
}
