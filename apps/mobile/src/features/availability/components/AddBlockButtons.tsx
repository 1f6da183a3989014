import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressableCard } from '@/shared/components/cards/PressableCard';
import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import { createBlockFormValues, type BlockFormValues } from '../block-form';

const PRESETS = [
  { name: 'hours', icon: 'time-outline', values: { isAllDay: false } },
  { name: 'range', icon: 'calendar-outline', values: { kind: 'range' } },
  { name: 'weekly', icon: 'repeat-outline', values: { kind: 'weekly' } },
] as const;

interface AddBlockButtonsProps {
  /** The day on which the new block starts. */
  dayKey: string;
  onAdd: (defaultValues: BlockFormValues) => void;
}

export function AddBlockButtons({ dayKey, onAdd }: AddBlockButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      {PRESETS.map(({ name, icon, values }) => (
        <PressableCard
          key={name}
          onPress={() => onAdd({ ...createBlockFormValues(dayKey), ...values })}
          className="flex-1 items-center gap-1 rounded-2xl border border-raised bg-card px-1 py-3"
        >
          <Icon name={icon} tone="lime" />
          <Text size="caption" weight="semibold" className="text-center">
            {t(`availability.add.${name}`)}
          </Text>
        </PressableCard>
      ))}
    </View>
  );
}
