import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ label, isChecked, onChange }: CheckboxRowProps): ReactNode {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-11 flex-row items-center gap-2.5 rounded-xl active:opacity-70"
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        tone={isChecked ? 'lime' : 'grey'}
      />
      <Text size="secondary" weight="semibold" className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
