import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { FieldFrame, getFieldBoxClasses } from './FieldFrame';
import { OptionSheet, type Option } from './OptionSheet';
import type { FormFieldProps } from './useSchemaForm';

interface SelectFieldProps<Values extends FieldValues, Output> extends FormFieldProps<
  Values,
  Output
> {
  options: readonly Option[];
  icon?: IconName;
  /** Makes the field optional: the label of the row that clears it. */
  noneLabel?: string;
  /** An `IconButton` beside the field. */
  trailing?: ReactNode;
  onSelect?: (value: string | null) => void;
}

/** Binds to a string value, which is null while nothing is chosen. */
export function SelectField<Values extends FieldValues, Output>(
  props: SelectFieldProps<Values, Output>,
): ReactNode {
  const { control, name, label, hint, options, icon, noneLabel, trailing, onSelect } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const displayedText = selectedOption?.label ?? noneLabel ?? t('common.form.choose');

  function openOptions(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectValue(selectedValue: string | null): void {
    onChange(selectedValue);
    onSelect?.(selectedValue);
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View className="flex-row items-center gap-1">
        <Pressable
          ref={ref}
          role="button"
          aria-label={`${label}: ${displayedText}`}
          onPress={openOptions}
          className={`flex-1 active:opacity-70 ${getFieldBoxClasses({ hasError: fieldState.invalid })}`}
        >
          {icon && <Icon name={icon} size={18} />}
          <Text tone={selectedOption ? 'white' : 'faint'} numberOfLines={2} className="my-2 flex-1">
            {displayedText}
          </Text>
          <Icon name="chevron-down" size={18} />
        </Pressable>
        {trailing}
      </View>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={selectedOption?.value ?? null}
          noneLabel={noneLabel}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
