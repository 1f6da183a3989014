import { createSearchPredicate } from '@centrespot/domain/common/text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '../layout/Sheet';
import { Choice } from '../ui/Choice';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { SearchField } from './SearchField';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;
const MAX_VISIBLE_OPTIONS = 50;

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value extends string> {
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  value: Value | null;
  /** Adds a first row that selects null. */
  noneLabel?: string;
  onSelect: (value: Value | null) => void;
  onClose: () => void;
}

interface OptionRowProps extends Omit<Option, 'value'> {
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({ label, description, isSelected, onPress }: OptionRowProps): ReactNode {
  return (
    <Choice
      role="radio"
      isSelected={isSelected}
      onPress={onPress}
      className="min-h-[54px] flex-row items-center gap-3 border-b border-raised px-1 py-2"
    >
      <View className="flex-1">
        <Text weight={isSelected ? 'bold' : 'regular'} tone={isSelected ? 'lime' : 'white'}>
          {label}
        </Text>
        {Boolean(description) && (
          <Text size="caption" tone="grey">
            {description}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="checkmark" tone="lime" />}
    </Choice>
  );
}

export function OptionSheet<Value extends string>({
  title,
  subtitle,
  options,
  value,
  noneLabel,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matchesSearch = createSearchPredicate(search);
  const results = options.filter(({ label, description = '' }) =>
    matchesSearch(`${label} ${description}`),
  );
  const hiddenCount = results.length - MAX_VISIBLE_OPTIONS;

  function selectValue(selectedValue: Value | null): void {
    onSelect(selectedValue);
    onClose();
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      searchField={
        options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
          <SearchField label={t('common.actions.search')} value={search} onChange={setSearch} />
        )
      }
    >
      <View role="radiogroup" aria-label={title}>
        {noneLabel !== undefined && search === '' && (
          <OptionRow
            label={noneLabel}
            isSelected={value === null}
            onPress={() => selectValue(null)}
          />
        )}
        {results.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
          <OptionRow
            key={option.value}
            {...option}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
      {(results.length === 0 || hiddenCount > 0) && (
        <Text size="secondary" tone="grey" className="text-center">
          {hiddenCount > 0
            ? t('common.form.moreOptions', { count: hiddenCount })
            : t('common.form.noOptions')}
        </Text>
      )}
    </Sheet>
  );
}
