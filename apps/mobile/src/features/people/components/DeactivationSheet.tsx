import { userEndpoints } from '@centrespot/domain/users/endpoints';
import type { User } from '@centrespot/domain/users/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { Banner } from '@/shared/components/feedback/Banner';
import { QueryFrame } from '@/shared/components/feedback/QueryFrame';
import { showToast } from '@/shared/components/feedback/toast';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Text } from '@/shared/components/ui/Text';
import { useCurrentUser } from '@/state/useCurrentUser';
import { useUpcomingAssignments } from '../hooks/useUpcomingAssignments';
import { AffectedAssignments } from './AffectedAssignments';

export function DeactivationSheet({
  user,
  onClose,
}: {
  user: User;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const { id, fullName: name } = user;
  const upcomingQuery = useUpcomingAssignments(id);
  const [withdrawAccepted, setWithdrawAccepted] = useState(true);
  const deactivation = useApiMutation(userEndpoints.updateUser, {
    onSuccess() {
      onClose();
      showToast({ title: t('people.deactivation.done', { name }) });
    },
  });

  return (
    <Sheet
      title={t('people.deactivation.title', { name })}
      icon="person-remove-outline"
      tone="red"
      onClose={onClose}
      isBusy={deactivation.isPending}
      error={deactivation.error}
      action={{
        label: t('people.deactivation.confirm'),
        variant: 'danger',
        // Staff must see the matches before they can withdraw them.
        isDisabled: upcomingQuery.data === undefined,
        onPress: () =>
          deactivation.mutate({ params: { id }, body: { active: false, withdrawAccepted } }),
      }}
    >
      {id === currentUser.id ? (
        <Banner title={t('people.deactivation.ownAccount')} />
      ) : (
        <Text tone="grey">{t('people.deactivation.message')}</Text>
      )}
      <QueryFrame query={upcomingQuery} skeletonCardCount={1}>
        {({ assignments }) => (
          <AffectedAssignments
            assignments={assignments}
            withdrawAccepted={withdrawAccepted}
            onWithdrawAcceptedChange={setWithdrawAccepted}
          />
        )}
      </QueryFrame>
    </Sheet>
  );
}
