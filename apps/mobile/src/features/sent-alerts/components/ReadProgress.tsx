import type { SentAlert } from '@centrespot/domain/alerts/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Text } from '@/shared/components/ui/Text';

export function ReadProgress({ alert }: { alert: SentAlert }): ReactNode {
  const { t } = useTranslation();
  const { audienceCategory, readCount, recipientCount } = alert;
  const fraction = readCount / Math.max(recipientCount, 1);
  const tone = fraction === 1 ? 'green' : 'cyan';
  return (
    <View className="gap-1.5">
      <View className="flex-row justify-between gap-3">
        <Text size="caption" weight="medium" tone="grey" className="shrink">
          {t(`sentAlerts.audiences.${audienceCategory ?? 'all'}`)}
        </Text>
        <Text size="caption" weight="bold" tone={tone}>
          {t('sentAlerts.readCount', { readCount, recipientCount })}
        </Text>
      </View>
      <ProgressBar fraction={fraction} tone={tone} />
    </View>
  );
}
