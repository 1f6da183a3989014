import type { DelayedMailAttentionItem } from '@centrespot/domain/attention/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Text } from '@/shared/components/ui/Text';
import { MailErrorCard } from './MailErrorCard';

interface DelayedMailSheetProps {
  item: DelayedMailAttentionItem;
  onClose: () => void;
}

export function DelayedMailSheet({ item, onClose }: DelayedMailSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('attention.titles.mail_delayed', { count: item.delayedCount })}
      icon="mail-outline"
      tone="yellow"
      onClose={onClose}
    >
      <Text tone="grey">{t('attention.mail.delayedMessage')}</Text>
      <MailErrorCard mailError={item.mailError} />
    </Sheet>
  );
}
