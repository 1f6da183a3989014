import { formatPhoneNumber } from '@centrespot/domain/users/phone-format';
import type { User } from '@centrespot/domain/users/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Text } from '@/shared/components/ui/Text';
import { ValueText } from '@/shared/components/ui/ValueText';
import { composeEmail, dialPhoneNumber } from '@/shared/external-links';

interface ContactRowProps {
  label: string;
  value: string;
  children: ReactNode;
}

/** Unlike `InfoRow`, it has no icon tile, which leaves a phone room for a whole e-mail address. */
function ContactRow({ label, value, children }: ContactRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text size="caption" tone="grey">
          {label}
        </Text>
        <ValueText value={value} />
      </View>
      <View className="-mr-1.5 rounded-full bg-lime/10">{children}</View>
    </View>
  );
}

export function ContactCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { fullName: name, phone, email } = user;
  return (
    <InfoCard title={t('people.contact.title')}>
      <ContactRow
        label={t('people.fields.phone')}
        value={phone === null ? t('common.notSet') : formatPhoneNumber(phone)}
      >
        {phone !== null && (
          <IconButton
            icon="call-outline"
            tone="lime"
            label={t('people.contact.call', { name })}
            onPress={() => dialPhoneNumber(phone)}
          />
        )}
      </ContactRow>
      <ContactRow label={t('people.fields.email')} value={email}>
        <IconButton
          icon="mail-outline"
          tone="lime"
          label={t('people.contact.write', { name })}
          onPress={() => composeEmail(email)}
        />
      </ContactRow>
    </InfoCard>
  );
}
