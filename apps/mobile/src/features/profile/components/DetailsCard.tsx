import { formatPhoneNumber } from '@centrespot/domain/users/phone-format';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { InfoRow } from '@/shared/components/cards/InfoRow';
import { IconButton } from '@/shared/components/ui/IconButton';
import { useCurrentUser } from '@/state/useCurrentUser';
import { EmailSheet } from './EmailSheet';
import { PhoneSheet } from './PhoneSheet';

export function DetailsCard(): ReactNode {
  const { t } = useTranslation();
  const { role, licenceNo, email, phone } = useCurrentUser();
  const [openSheet, setOpenSheet] = useState<'email' | 'phone' | null>(null);
  return (
    <InfoCard title={t('profile.details.title')}>
      {role === 'referee' && (
        <InfoRow
          icon="id-card-outline"
          label={t('profile.details.licence')}
          value={licenceNo ?? t('common.notSet')}
        />
      )}
      <InfoRow
        icon="mail-outline"
        label={t('profile.details.email')}
        value={email}
        trailing={
          <IconButton
            icon="create-outline"
            tone="lime"
            label={t('profile.email.title')}
            onPress={() => setOpenSheet('email')}
          />
        }
      />
      <InfoRow
        icon="call-outline"
        label={t('profile.details.phone')}
        value={phone === null ? t('common.notSet') : formatPhoneNumber(phone)}
        trailing={
          <IconButton
            icon="create-outline"
            tone="lime"
            label={t('profile.phone.title')}
            onPress={() => setOpenSheet('phone')}
          />
        }
      />
      {openSheet === 'email' && <EmailSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'phone' && <PhoneSheet onClose={() => setOpenSheet(null)} />}
    </InfoCard>
  );
}
