import type { ImportName } from '@centrespot/domain/imports/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressableCard } from '@/shared/components/cards/PressableCard';
import { useHasLargeText } from '@/shared/components/layout/useHasLargeText';
import { Icon, type IconName } from '@/shared/components/ui/Icon';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Text } from '@/shared/components/ui/Text';
import type { Tone } from '@/shared/styles/theme';
import { useFormatValue } from '../hooks/useFormatValue';

interface NameStatus {
  icon: IconName;
  tone: Tone;
  text: string;
}

export function NameCard({ name, onPress }: { name: ImportName; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const formatValue = useFormatValue();

  function getStatus({ kind, resolution, record, suggestions }: ImportName): NameStatus {
    if (record) {
      const label = kind === 'categories' ? formatValue('category', record.id) : record.label;
      const key = resolution === 'inferred' || resolution === 'remembered' ? resolution : 'chosen';
      return { icon: 'link-outline', tone: 'cyan', text: t(`importing.names.${key}`, { label }) };
    }
    if (resolution !== 'create' || kind === 'categories') {
      return { icon: 'alert-circle-outline', tone: 'red', text: t('importing.names.unresolved') };
    }
    const label = suggestions[0]?.label;
    return label
      ? { icon: 'help-outline', tone: 'yellow', text: t('importing.names.similar', { label }) }
      : { icon: 'add', tone: 'green', text: t(`importing.names.create.${kind}`) };
  }
  const { icon, tone, text } = getStatus(name);

  return (
    <PressableCard onPress={onPress} className="flex-row items-center gap-3 rounded-xl bg-card p-3">
      <IconTile icon={icon} tone={tone} size={36} />
      <View className={`flex-1 ${hasLargeText ? '' : 'flex-row items-center gap-3'}`}>
        <View className={hasLargeText ? '' : 'flex-1'}>
          <Text weight="semibold">{name.name}</Text>
          <Text size="caption" tone={tone}>
            {text}
          </Text>
        </View>
        <Text size="caption" tone="faint">
          {t('importing.names.rowCount', { count: name.rowCount })}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </PressableCard>
  );
}
