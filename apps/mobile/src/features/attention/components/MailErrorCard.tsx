import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/shared/components/ui/Text';

export function MailErrorCard({ mailError }: { mailError: string | null }): ReactNode {
  const { t } = useTranslation();
  if (mailError === null) return null;
  return (
    <View className="gap-1 rounded-2xl bg-raised p-4">
      <Text size="caption" tone="grey">
        {t('attention.mail.serverAnswer')}
      </Text>
      <Text size="secondary" selectable>
        {mailError}
      </Text>
    </View>
  );
}
