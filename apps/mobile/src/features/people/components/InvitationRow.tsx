import { userEndpoints } from '@centrespot/domain/users/endpoints';
import type { User } from '@centrespot/domain/users/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { InfoRow } from '@/shared/components/cards/InfoRow';
import { showErrorToast, showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { useFormatDate } from '@/shared/i18n/useFormatDate';

export function InvitationRow({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { id, invitedAt } = user;
  const invitation = useApiMutation(userEndpoints.inviteUser, {
    onSuccess: ({ email }) => showToast({ title: t('people.invitation.done', { email }) }),
    onError: showErrorToast,
  });
  const action = invitedAt ? 'resend' : 'send';
  return (
    <InfoRow
      icon="paper-plane-outline"
      tone={invitedAt ? 'grey' : 'yellow'}
      label={t(invitedAt ? 'people.invitation.sent' : 'people.invitation.label')}
      value={invitedAt ? formatDate(invitedAt, 'dayMonthAndYear') : t('people.invitation.notSent')}
      trailing={
        <Button
          size="pill"
          variant={invitedAt ? 'secondary' : 'primary'}
          label={t(`people.invitation.${action}`)}
          accessibleName={t(`people.invitation.${action}Name`)}
          isBusy={invitation.isPending}
          onPress={() => invitation.mutate({ params: { id } })}
        />
      }
    />
  );
}
