import type { User } from '@centrespot/domain/users/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { InfoRow } from '@/shared/components/cards/InfoRow';
import { IconButton } from '@/shared/components/ui/IconButton';
import { composeEmail, dialPhoneNumber } from '@/shared/external-links';

export function ContactCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { fullName: name, phone, email } = user;
  return (
    <InfoCard title={t('people.contact.title')}>
      <InfoRow
        icon="phone-portrait-outline"
        label={t('people.fields.phone')}
        value={phone ?? t('common.notSet')}
        trailing={
          phone !== null && (
            <IconButton
              icon="call-outline"
              tone="lime"
              label={t('people.contact.call', { name })}
              onPress={() => dialPhoneNumber(phone)}
            />
          )
        }
      />
      <InfoRow
        icon="at-outline"
        label={t('people.fields.email')}
        value={email}
        trailing={
          <IconButton
            icon="mail-outline"
            tone="lime"
            label={t('people.contact.write', { name })}
            onPress={() => composeEmail(email)}
          />
        }
      />
    </InfoCard>
  );
}
