import type { SendAlertInput } from '@centrespot/domain/alerts/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Pill } from '@/shared/components/ui/Pill';
import { Text } from '@/shared/components/ui/Text';
import type { AlertSending } from '../hooks/useSendAlert';

interface SendAlertSheetProps {
  alert: SendAlertInput;
  sending: AlertSending;
  onClose: () => void;
}

export function SendAlertSheet({ alert, sending, onClose }: SendAlertSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('sentAlerts.confirmation.title')}
      icon="megaphone-outline"
      cancelLabel={t('common.form.keepEditing')}
      onClose={onClose}
      isBusy={sending.isPending}
      error={sending.error}
      action={{
        label: t('sentAlerts.confirmation.send'),
        onPress: () => sending.mutate({ body: alert }),
      }}
    >
      <Text size="secondary" tone="grey">
        {t('sentAlerts.confirmation.message')}
      </Text>
      <View className="gap-2 rounded-xl bg-raised p-3.5">
        <View className="flex-row">
          <Pill
            icon="people-outline"
            label={t(`sentAlerts.audiences.${alert.audienceCategory ?? 'all'}`)}
          />
        </View>
        <Text weight="bold">{alert.title}</Text>
        <Text size="secondary">{alert.body}</Text>
      </View>
    </Sheet>
  );
}
