import { useState, type ReactNode } from 'react';
import { OptionSheet, type Option } from '../form/OptionSheet';
import { Chip } from './Chip';

interface FilterChipProps<Value extends string> {
  label: string;
  /** The option that clears the filter, such as "All roles". */
  allLabel: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A chip that opens a list of options, and shows the chosen one in place of its label. */
export function FilterChip<Value extends string>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        accessibleName={`${label}: ${selectedLabel ?? allLabel}`}
        isSelected={value !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value ?? null}
          noneLabel={allLabel}
          onSelect={(selectedValue) => onChange(selectedValue ?? undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
