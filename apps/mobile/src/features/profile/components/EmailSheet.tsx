import { requestCodeSchema, verifyCodeSchema } from '@centrespot/domain/auth/schemas';
import { profileEndpoints } from '@centrespot/domain/users/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { showToast } from '@/shared/components/feedback/toast';
import { CodeField } from '@/shared/components/form/CodeField';
import { EMAIL_INPUT_PROPS, TextField } from '@/shared/components/form/TextField';
import { useSchemaForm } from '@/shared/components/form/useSchemaForm';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Button } from '@/shared/components/ui/Button';

/** Two steps in one sheet: the new address, then the code that was mailed to it. */
export function EmailSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const emailForm = useSchemaForm(requestCodeSchema, { email: '' });
  const codeForm = useSchemaForm(verifyCodeSchema, { email: '', code: '' });
  const request = useApiMutation(profileEndpoints.requestEmailChange, {
    onSuccess: (_result, { body }) => codeForm.reset({ email: body.email, code: '' }),
  });
  const confirmation = useApiMutation(profileEndpoints.confirmEmailChange, {
    onSuccess() {
      onClose();
      showToast({ title: t('profile.email.done') });
    },
  });
  const submitEmail = emailForm.handleSubmit((body) => request.mutate({ body }));
  const submitCode = codeForm.handleSubmit((body) => confirmation.mutate({ body }));

  function returnToEmailStep(): void {
    request.reset();
    confirmation.reset();
  }

  return (
    <Sheet
      title={t('profile.email.title')}
      icon="mail-outline"
      onClose={onClose}
      isBusy={request.isPending || confirmation.isPending}
      isDirty={emailForm.isDirty}
      error={request.error ?? confirmation.error}
      action={
        request.isSuccess
          ? { label: t('common.actions.save'), onPress: submitCode }
          : { label: t('auth.sendCode'), onPress: submitEmail }
      }
    >
      {request.isSuccess ? (
        <>
          <CodeField
            control={codeForm.control}
            name="code"
            label={t('auth.codeLabel')}
            hint={t('profile.email.codeHint', request.variables.body)}
            onSubmit={submitCode}
          />
          <Button
            variant="link"
            size="pill"
            label={t('profile.email.noCode')}
            onPress={returnToEmailStep}
          />
        </>
      ) : (
        <TextField
          {...EMAIL_INPUT_PROPS}
          control={emailForm.control}
          name="email"
          label={t('profile.email.label')}
          hint={t('profile.email.hint')}
          autoComplete="email"
          onSubmit={submitEmail}
        />
      )}
    </Sheet>
  );
}
