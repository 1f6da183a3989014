import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/shared/components/ui/Icon';
import { Text } from '@/shared/components/ui/Text';
import { getColor } from '@/shared/styles/theme';
import type { AttentionGroup } from '../attention-groups';

interface AttentionTileProps {
  group: AttentionGroup;
  count: number;
  isExpanded: boolean;
  onPress: () => void;
}

/** A figure tile that is small enough for three to share a line of a phone. */
export function AttentionTile({
  group,
  count,
  isExpanded,
  onPress,
}: AttentionTileProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`attention.groups.${group.name}`);
  const isEmpty = count === 0;
  return (
    <Pressable
      role="button"
      aria-label={t('attention.groupCount', { group: label, count })}
      aria-expanded={isExpanded}
      disabled={isEmpty}
      onPress={onPress}
      className={`flex-1 overflow-hidden rounded-2xl px-3 pb-2.5 pt-3 active:opacity-70 ${isExpanded ? 'bg-raised' : 'bg-card'}`}
    >
      <View
        className={`absolute left-0 right-0 top-0 ${isExpanded ? 'h-1' : 'h-0.5'}`}
        style={{ backgroundColor: getColor(isEmpty ? 'raised' : group.tone) }}
      />
      <View className="flex-row flex-wrap items-center justify-between">
        <Text size="title" weight="extrabold" tone={isEmpty ? 'faint' : 'white'}>
          {count}
        </Text>
        <Icon name={group.icon} size={18} tone={isEmpty ? 'faint' : group.tone} />
      </View>
      <Text
        size="caption"
        weight="semibold"
        tone={isExpanded ? 'white' : 'grey'}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </Pressable>
  );
}
