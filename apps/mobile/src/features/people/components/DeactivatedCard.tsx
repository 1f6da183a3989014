import { userEndpoints } from '@centrespot/domain/users/endpoints';
import type { User } from '@centrespot/domain/users/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { MenuRow } from '@/shared/components/cards/MenuRow';
import { ErrorBanner } from '@/shared/components/feedback/ErrorBanner';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { useCurrentUser } from '@/state/useCurrentUser';
import { AnonymisationSheet } from './AnonymisationSheet';

export function DeactivatedCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const [isAnonymising, setIsAnonymising] = useState(false);
  const reactivation = useApiMutation(userEndpoints.updateUser, {
    onSuccess: ({ fullName: name }) =>
      showToast({ title: t('people.reactivation.done', { name }) }),
  });
  return (
    <InfoCard title={t('people.reactivation.title')}>
      <Text size="secondary" tone="grey" className="-mt-2">
        {t(
          user.role === 'referee'
            ? 'people.reactivation.refereeMessage'
            : 'people.reactivation.staffMessage',
        )}
      </Text>
      <ErrorBanner error={reactivation.error} />
      <Button
        label={t('people.reactivation.action')}
        isBusy={reactivation.isPending}
        onPress={() => reactivation.mutate({ params: { id: user.id }, body: { active: true } })}
      />
      {currentUser.role === 'admin' && (
        <MenuRow
          icon="eye-off-outline"
          tone="red"
          label={t('people.anonymisation.action')}
          description={t('people.anonymisation.description')}
          onPress={() => setIsAnonymising(true)}
        />
      )}
      {isAnonymising && <AnonymisationSheet user={user} onClose={() => setIsAnonymising(false)} />}
    </InfoCard>
  );
}
