import type { AttentionItem, AttentionKind } from '@centrespot/domain/attention/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressableCard } from '@/shared/components/cards/PressableCard';
import { useHasLargeText } from '@/shared/components/layout/useHasLargeText';
import type { IconName } from '@/shared/components/ui/Icon';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import type { Tone } from '@/shared/styles/theme';
import { describeAttentionItem } from '../describe-attention-item';

const KIND_ICONS: Record<AttentionKind, { icon: IconName; tone: Tone }> = {
  release_requested: { icon: 'exit-outline', tone: 'red' },
  inactive_referee: { icon: 'ban-outline', tone: 'red' },
  declined: { icon: 'close', tone: 'red' },
  expired: { icon: 'hourglass-outline', tone: 'red' },
  unfilled: { icon: 'person-add-outline', tone: 'red' },
  mail_delayed: { icon: 'mail-outline', tone: 'yellow' },
  mail_failed: { icon: 'mail-outline', tone: 'yellow' },
  deadline_near: { icon: 'time-outline', tone: 'yellow' },
  unseen_change: { icon: 'eye-off-outline', tone: 'yellow' },
  postponed: { icon: 'calendar-outline', tone: 'cyan' },
  stadium_without_location: { icon: 'location-outline', tone: 'cyan' },
};

interface AttentionRowProps {
  item: AttentionItem;
  isFirst: boolean;
  onPress: () => void;
}

export function AttentionRow({ item, isFirst, onPress }: AttentionRowProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { title, detail } = describeAttentionItem(item, t, useFormatDate());
  const action = t(`attention.actions.${item.kind}`);
  return (
    <PressableCard
      onPress={onPress}
      accessibleName={[title, detail, action].join(', ')}
      className={`min-h-14 flex-row items-center gap-2.5 border-raised px-3 py-2 hover:bg-raised ${isFirst ? '' : 'border-t'}`}
    >
      <IconTile {...KIND_ICONS[item.kind]} size={32} />
      <View className="flex-1">
        <View className={hasLargeText ? '' : 'flex-row items-center gap-2'}>
          <Text size="secondary" weight="semibold" className={hasLargeText ? '' : 'flex-1'}>
            {title}
          </Text>
          <Text size="caption" weight="bold" tone="lime">
            {action}
          </Text>
        </View>
        <Text size="caption" tone="grey" numberOfLines={hasLargeText ? 4 : 2}>
          {detail}
        </Text>
      </View>
    </PressableCard>
  );
}
