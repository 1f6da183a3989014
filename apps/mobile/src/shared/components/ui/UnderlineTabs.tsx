import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCompact } from '../layout/useIsCompact';
import { Choice } from './Choice';
import { Text } from './Text';

interface UnderlineTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactNode {
  const widthClasses = useIsCompact() ? 'shrink grow px-1' : 'flex-1';
  return (
    <View role="tablist" className="flex-row border-b border-raised">
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Choice
            key={tab.value}
            role="tab"
            isSelected={isSelected}
            isTabStop={isSelected}
            onPress={() => onChange(tab.value)}
            className={`-mb-px min-h-12 items-center justify-center border-b-2 ${widthClasses} ${isSelected ? 'border-lime' : 'border-transparent'}`}
          >
            <Text
              size="secondary"
              weight={isSelected ? 'bold' : 'medium'}
              tone={isSelected ? 'lime' : 'grey'}
              numberOfLines={2}
              className="text-center"
              maxFontSizeMultiplier={1.2}
            >
              {tab.label}
            </Text>
          </Choice>
        );
      })}
    </View>
  );
}
