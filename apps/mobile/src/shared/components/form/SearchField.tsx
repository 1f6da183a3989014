import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { getFieldBoxClasses } from './FieldFrame';
import { INPUT_THEME_PROPS } from './input-theme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={getFieldBoxClasses({ isFocused })}>
      <Icon name="search-outline" size={18} />
      <TextInput
        {...INPUT_THEME_PROPS}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={120}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-w-0 flex-1 py-3 font-regular text-input text-white"
      />
      {value !== '' && (
        <View className="-mr-2">
          <IconButton
            icon="close-outline"
            label={t('common.actions.clear')}
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}
