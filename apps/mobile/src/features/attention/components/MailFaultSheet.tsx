import { attentionEndpoints } from '@centrespot/domain/attention/endpoints';
import type {
  DelayedMailAttentionItem,
  FailedMailAttentionItem,
} from '@centrespot/domain/attention/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { MenuRow } from '@/shared/components/cards/MenuRow';
import { showToast } from '@/shared/components/feedback/toast';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { describeAttentionItem } from '../describe-attention-item';

export type MailAttentionItem = DelayedMailAttentionItem | FailedMailAttentionItem;

export function MailFaultSheet({
  item,
  onClose,
}: {
  item: MailAttentionItem;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { title } = describeAttentionItem(item, t, useFormatDate());
  const recipient = item.kind === 'mail_failed' ? item.user : undefined;
  const retry = useApiMutation(attentionEndpoints.retryFailedMail, {
    onSuccess() {
      onClose();
      showToast({ title: t('attention.mail.retried') });
    },
  });

  function openUser(userId: string): void {
    onClose();
    router.push(`/referees/${userId}`);
  }

  return (
    <Sheet
      title={title}
      icon="mail-outline"
      tone="yellow"
      onClose={onClose}
      isBusy={retry.isPending}
      error={retry.error}
      action={
        recipient && {
          label: t('attention.mail.retry'),
          onPress: () => retry.mutate({ params: { id: recipient.id } }),
        }
      }
    >
      <Text tone="grey">
        {t(recipient ? 'attention.mail.failedMessage' : 'attention.mail.delayedMessage')}
      </Text>
      {item.mailError !== null && (
        <View className="gap-1 rounded-2xl bg-raised p-4">
          <Text size="caption" tone="grey">
            {t('attention.mail.serverAnswer')}
          </Text>
          <Text size="secondary" selectable>
            {item.mailError}
          </Text>
        </View>
      )}
      {recipient && (
        <MenuRow
          icon="create-outline"
          label={t('attention.mail.correctAddress')}
          description={recipient.email}
          onPress={() => openUser(recipient.id)}
        />
      )}
    </Sheet>
  );
}
