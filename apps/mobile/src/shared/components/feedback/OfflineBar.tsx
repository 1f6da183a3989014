import { isSameDay } from 'date-fns/isSameDay';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatDate } from '../../i18n/useFormatDate';
import { useServerNow } from '../../sync/useServerNow';
import { useSnapshot } from '../../sync/useSnapshot';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useAnnouncement } from './useAnnouncement';

export function OfflineBar(): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { syncedAt } = useSnapshot();
  const now = useServerNow();
  const time = formatDate(syncedAt, 'time');
  const message = isSameDay(syncedAt, now)
    ? t('common.states.offlineSince', { time })
    : t('common.states.offlineSinceDate', { time, date: formatDate(syncedAt, 'shortDate') });
  useAnnouncement(message);
  return (
    <View
      role="status"
      className="flex-row items-center justify-center gap-2 bg-yellow/10 px-4 py-2"
    >
      <Icon name="cloud-offline-outline" size={16} tone="yellow" />
      <Text
        size="caption"
        weight="semibold"
        tone="yellow"
        maxFontSizeMultiplier={1.3}
        className="shrink"
      >
        {message}
      </Text>
    </View>
  );
}
