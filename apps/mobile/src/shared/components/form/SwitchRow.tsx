import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { getColor } from '../../styles/theme';
import { Text } from '../ui/Text';

/** react-native-web reads `activeThumbColor` for the thumb of a switch that is on. */
const THUMB_COLORS = { thumbColor: getColor('white'), activeThumbColor: getColor('white') };

interface SwitchRowProps {
  label: string;
  description: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 rounded-xl bg-raised p-3.5">
      <View className="flex-1">
        <Text size="secondary" weight="semibold">
          {label}
        </Text>
        <Text size="caption" tone="grey">
          {description}
        </Text>
      </View>
      <Switch
        {...THUMB_COLORS}
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: getColor('edge'), true: getColor('lime') }}
        className="web:h-6"
      />
    </View>
  );
}
