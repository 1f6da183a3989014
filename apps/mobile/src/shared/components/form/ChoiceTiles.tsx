import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../layout/useHasLargeText';
import { Choice } from '../ui/Choice';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface ChoiceTilesProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Radio buttons as tiles, two to a line where they fit, for the choice that a screen depends on. */
export function ChoiceTiles<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceTilesProps<Value>): ReactNode {
  const basisClass = useHasLargeText() ? 'basis-full' : 'basis-2/5';
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-3">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Choice
            key={option.value}
            role="radio"
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-w-[156px] grow ${basisClass} flex-row items-center gap-2 rounded-2xl border bg-card px-2 py-3 ${isSelected ? 'border-lime' : 'border-raised'}`}
          >
            <IconTile icon={option.icon} tone={isSelected ? 'lime' : 'grey'} size={32} />
            <Text size="secondary" weight="semibold" className="shrink">
              {option.label}
            </Text>
          </Choice>
        );
      })}
    </View>
  );
}
