import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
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
  return (
    <View role="tablist" className="flex-row border-b border-raised">
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Pressable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            className={`-mb-px min-h-12 flex-1 items-center justify-center border-b-2 active:opacity-70 ${isSelected ? 'border-lime' : 'border-transparent'}`}
          >
            <Text
              size="secondary"
              weight={isSelected ? 'bold' : 'medium'}
              tone={isSelected ? 'lime' : 'grey'}
              numberOfLines={1}
            >
              {tab.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
