import { accountEndpoints } from '@centrespot/domain/account/endpoints';
import type { User } from '@centrespot/domain/users/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { showToast } from '@/shared/components/feedback/toast';
import { CheckboxRow } from '@/shared/components/form/CheckboxRow';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Text } from '@/shared/components/ui/Text';

export function AnonymisationSheet({
  user,
  onClose,
}: {
  user: User;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const anonymisation = useApiMutation(accountEndpoints.anonymiseUser, {
    onSuccess() {
      onClose();
      showToast({ title: t('people.anonymisation.done') });
    },
  });
  return (
    <Sheet
      title={t('people.anonymisation.title', { name: user.fullName })}
      icon="eye-off-outline"
      tone="red"
      onClose={onClose}
      isBusy={anonymisation.isPending}
      error={anonymisation.error}
      action={{
        label: t('people.anonymisation.confirm'),
        variant: 'danger',
        isDisabled: !isAcknowledged,
        onPress: () => anonymisation.mutate({ params: { id: user.id } }),
      }}
    >
      <Text tone="grey">{t('people.anonymisation.message')}</Text>
      <CheckboxRow
        label={t('people.anonymisation.acknowledge')}
        isChecked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
    </Sheet>
  );
}
