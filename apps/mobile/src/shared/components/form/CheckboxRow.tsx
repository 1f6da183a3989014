import type { ReactNode } from 'react';
import { Choice } from '../ui/Choice';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ label, isChecked, onChange }: CheckboxRowProps): ReactNode {
  return (
    <Choice
      role="checkbox"
      isSelected={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-11 flex-row items-center gap-2.5 rounded-xl"
    >
      <Icon
        name={isChecked ? 'checkbox' : 'square-outline'}
        size={24}
        tone={isChecked ? 'lime' : 'grey'}
      />
      <Text size="secondary" weight="semibold" className="flex-1">
        {label}
      </Text>
    </Choice>
  );
}
