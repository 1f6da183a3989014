import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasLargeText } from '../layout/useHasLargeText';
import { Dot } from '../ui/Dot';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { PressableCard } from './PressableCard';

interface MessageCardProps {
  title: string;
  body: string;
  caption: string;
  isUnread?: boolean;
  onPress?: () => void;
}

export function MessageCard({
  title,
  body,
  caption,
  isUnread = false,
  onPress,
}: MessageCardProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <PressableCard
      onPress={onPress}
      className={`flex-row gap-3 rounded-2xl border p-3.5 ${isUnread ? 'border-lime/25 bg-raised' : 'border-card bg-card'}`}
    >
      <IconTile icon="megaphone-outline" size={40} tone={isUnread ? 'lime' : 'grey'} />
      <View className="flex-1 gap-1">
        <Text weight={isUnread ? 'bold' : 'medium'} numberOfLines={hasLargeText ? 4 : 2}>
          {title}
        </Text>
        <Text size="secondary" tone="grey" numberOfLines={2}>
          {body}
        </Text>
        <Text size="caption" tone="faint">
          {caption}
        </Text>
      </View>
      {isUnread && (
        <View role="img" aria-label={t('common.unread')} className="pt-2">
          <Dot tone="lime" />
        </View>
      )}
    </PressableCard>
  );
}
