import type { ReactNode } from 'react';
import { getFieldBoxClasses } from './FieldFrame';
import type { PickerInputProps } from './picker-input';

export function PickerInput({
  mode,
  label,
  value,
  onChange,
  hasError,
}: PickerInputProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={hasError}
      // Without a maximum, the year accepts six digits.
      max={mode === 'date' ? '2999-12-31' : undefined}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className={`box-border w-full border-solid py-0 font-regular leading-normal text-input focus:border-lime ${value === '' ? 'text-faint focus:text-white' : 'text-white'} ${getFieldBoxClasses({ hasError })}`}
    />
  );
}
