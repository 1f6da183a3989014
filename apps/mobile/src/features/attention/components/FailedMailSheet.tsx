import { attentionEndpoints } from '@centrespot/domain/attention/endpoints';
import type { FailedMailAttentionItem } from '@centrespot/domain/attention/types';
import { canManageRole } from '@centrespot/domain/users/abilities';
import { userEndpoints } from '@centrespot/domain/users/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { showToast } from '@/shared/components/feedback/toast';
import { EMAIL_INPUT_PROPS, TextField } from '@/shared/components/form/TextField';
import { useRecordForm } from '@/shared/components/form/useRecordForm';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Text } from '@/shared/components/ui/Text';
import { useCurrentUser } from '@/state/useCurrentUser';
import { MailErrorCard } from './MailErrorCard';

interface FailedMailSheetProps {
  item: FailedMailAttentionItem;
  onClose: () => void;
}

/** Saving a new address and retrying the stored one both queue the refused mail again. */
export function FailedMailSheet({ item, onClose }: FailedMailSheetProps): ReactNode {
  const { user, mailError } = item;
  const { t } = useTranslation();
  const canEditAddress = canManageRole(useCurrentUser().role, user.role);

  function confirmQueued(): void {
    onClose();
    showToast({ title: t('attention.mail.retried') });
  }

  const retry = useApiMutation(attentionEndpoints.retryFailedMail, { onSuccess: confirmQueued });
  const form = useRecordForm({
    create: userEndpoints.createUser,
    update: userEndpoints.updateUser,
    recordId: user.id,
    defaultValues: { email: user.email },
    onSaved: confirmQueued,
  });
  const saveAction = { label: t('attention.mail.saveAddress'), onPress: form.submit };
  const retryAction = {
    label: t('attention.mail.retry'),
    onPress: () => retry.mutate({ params: { id: user.id } }),
  };
  const action = form.isDirty ? saveAction : retryAction;

  return (
    <Sheet
      title={t('attention.titles.mail_failed', { name: user.fullName })}
      icon="mail-outline"
      tone="yellow"
      onClose={onClose}
      isBusy={retry.isPending || form.saveStatus === 'pending'}
      isDirty={form.isDirty}
      error={form.isDirty ? form.error : retry.error}
      action={action}
    >
      <Text tone="grey">
        {t(canEditAddress ? 'attention.mail.failedMessage' : 'attention.mail.failedStaffMessage')}
      </Text>
      {canEditAddress && (
        <TextField
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label={t('people.fields.email')}
          onSubmit={action.onPress}
        />
      )}
      <MailErrorCard mailError={mailError} />
    </Sheet>
  );
}
