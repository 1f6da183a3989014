import { alertEndpoints } from '@centrespot/domain/alerts/endpoints';
import type { ReceivedAlert } from '@centrespot/domain/alerts/types';
import { useEffect, type ReactNode } from 'react';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { useIsOnline } from '@/state/useIsOnline';

/** Shows an alert in full and marks it as read. One that is read offline stays unread. */
export function AlertSheet({
  alert,
  onClose,
}: {
  alert: ReceivedAlert;
  onClose: () => void;
}): ReactNode {
  const formatDate = useFormatDate();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useApiMutation(alertEndpoints.markAlertsRead);

  useEffect(() => {
    if (alert.readAt === null && isOnline) markRead({ body: { alertIds: [alert.id] } });
  }, [alert, isOnline, markRead]);

  return (
    <Sheet
      title={alert.title}
      subtitle={formatDate(alert.sentAt, 'dateTime')}
      icon="megaphone-outline"
      onClose={onClose}
    >
      <Text selectable>{alert.body}</Text>
    </Sheet>
  );
}
