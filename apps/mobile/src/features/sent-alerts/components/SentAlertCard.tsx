import type { SentAlert } from '@centrespot/domain/alerts/types';
import { formatRelativeTime } from '@centrespot/domain/messages/date-format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PressableCard } from '@/shared/components/cards/PressableCard';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Text } from '@/shared/components/ui/Text';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useServerNow } from '@/shared/sync/useServerNow';
import { ReadProgress } from './ReadProgress';

interface SentAlertCardProps {
  alert: SentAlert;
  isSelected: boolean;
  onPress: () => void;
}

export function SentAlertCard({ alert, isSelected, onPress }: SentAlertCardProps): ReactNode {
  const sentTime = formatRelativeTime(alert.sentAt, useServerNow(), useLanguage());
  return (
    <PressableCard
      onPress={onPress}
      className={`gap-3 rounded-2xl border bg-card p-3.5 ${isSelected ? 'border-lime' : 'border-card'}`}
    >
      <View className="flex-row items-center gap-3">
        <IconTile icon="megaphone-outline" size={40} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {alert.title}
          </Text>
          <Text size="caption" tone="faint">
            {sentTime}
          </Text>
        </View>
      </View>
      <Text size="secondary" tone="grey" numberOfLines={2}>
        {alert.body}
      </Text>
      <ReadProgress alert={alert} />
    </PressableCard>
  );
}
