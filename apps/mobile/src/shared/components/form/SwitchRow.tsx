import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { getColor } from '../../styles/theme';
import { SWITCH_KEYBOARD_PROPS } from '../ui/choice-keyboard';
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
    <View className="flex-row items-center rounded-xl bg-raised pr-3.5">
      {/* A switch alone is less than 44 points high, so its label is a target too. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        className="flex-1 p-3.5 active:opacity-70"
      >
        <Text size="secondary" weight="semibold">
          {label}
        </Text>
        <Text size="caption" tone="grey">
          {description}
        </Text>
      </Pressable>
      <Switch
        {...SWITCH_KEYBOARD_PROPS}
        {...THUMB_COLORS}
        // A phone's `Switch` ignores `aria-label`.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: getColor('edge'), true: getColor('lime') }}
        className="web:h-6"
      />
    </View>
  );
}
