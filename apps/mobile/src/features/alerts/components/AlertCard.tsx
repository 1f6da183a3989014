import type { ReceivedAlert } from '@centrespot/domain/alerts/types';
import { formatRelativeTime } from '@centrespot/domain/messages/date-format';
import type { ReactNode } from 'react';
import { MessageCard } from '@/shared/components/cards/MessageCard';
import { useLanguage } from '@/shared/i18n/useLanguage';
import { useServerNow } from '@/shared/sync/useServerNow';

export function AlertCard({
  alert,
  onPress,
}: {
  alert: ReceivedAlert;
  onPress: () => void;
}): ReactNode {
  const caption = formatRelativeTime(alert.sentAt, useServerNow(), useLanguage());
  return (
    <MessageCard
      title={alert.title}
      body={alert.body}
      caption={caption}
      isUnread={alert.readAt === null}
      onPress={onPress}
    />
  );
}
