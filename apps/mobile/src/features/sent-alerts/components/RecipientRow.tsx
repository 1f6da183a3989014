import type { AlertRecipient } from '@centrespot/domain/alerts/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PressableCard } from '@/shared/components/cards/PressableCard';
import { useHasLargeText } from '@/shared/components/layout/useHasLargeText';
import { Icon } from '@/shared/components/ui/Icon';
import { InitialsDisc } from '@/shared/components/ui/InitialsDisc';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';

/** Opens the referee, whom staff can then call. */
export function RecipientRow({ recipient }: { recipient: AlertRecipient }): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const formatDate = useFormatDate();
  const { userId, fullName, readAt } = recipient;
  return (
    <PressableCard
      onPress={() => router.push(`/referees/${userId}`)}
      className="flex-row items-center gap-3 rounded-xl bg-card px-3.5 py-2.5"
    >
      {!hasLargeText && <InitialsDisc name={fullName} size={30} tone={readAt ? 'green' : 'grey'} />}
      <View className="flex-1">
        <Text weight="medium" numberOfLines={2}>
          {fullName}
        </Text>
        <Text size="caption" tone={readAt ? 'grey' : 'yellow'}>
          {readAt
            ? t('sentAlerts.recipients.readAt', { date: formatDate(readAt, 'shortDateTime') })
            : t('sentAlerts.recipients.unread')}
        </Text>
      </View>
      {readAt !== null && <Icon name="checkmark-done" tone="green" />}
      <Icon name="chevron-forward" size={18} />
    </PressableCard>
  );
}
