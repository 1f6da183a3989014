import { accountEndpoints } from '@centrespot/domain/account/endpoints';
import type { User } from '@centrespot/domain/users/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { showToast } from '@/shared/components/feedback/toast';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Text } from '@/shared/components/ui/Text';

export function SignOutEverywhereSheet({
  user,
  onClose,
}: {
  user: User;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { id, fullName: name } = user;
  const revocation = useApiMutation(accountEndpoints.revokeUserSessions, {
    onSuccess() {
      onClose();
      showToast({ title: t('people.signOutEverywhere.done', { name }) });
    },
  });
  return (
    <Sheet
      title={t('people.signOutEverywhere.title', { name })}
      icon="log-out-outline"
      tone="red"
      onClose={onClose}
      isBusy={revocation.isPending}
      error={revocation.error}
      action={{
        label: t('people.signOutEverywhere.confirm'),
        variant: 'danger',
        onPress: () => revocation.mutate({ params: { id } }),
      }}
    >
      <Text tone="grey">{t('people.signOutEverywhere.message')}</Text>
    </Sheet>
  );
}
