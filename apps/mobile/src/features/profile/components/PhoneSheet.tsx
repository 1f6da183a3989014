import { profileEndpoints } from '@centrespot/domain/users/endpoints';
import { updateProfileSchema } from '@centrespot/domain/users/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { showToast } from '@/shared/components/feedback/toast';
import { PHONE_INPUT_PROPS, TextField } from '@/shared/components/form/TextField';
import { useSchemaForm } from '@/shared/components/form/useSchemaForm';
import { Sheet } from '@/shared/components/layout/Sheet';
import { useCurrentUser } from '@/state/useCurrentUser';

export function PhoneSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { phone } = useCurrentUser();
  const form = useSchemaForm(updateProfileSchema, { phone: phone ?? '' });
  const update = useApiMutation(profileEndpoints.updateProfile, {
    onSuccess() {
      onClose();
      showToast({ title: t('profile.phone.done') });
    },
  });
  const submitForm = form.handleSubmit((body) => update.mutate({ body }));

  return (
    <Sheet
      title={t('profile.phone.title')}
      icon="call-outline"
      onClose={onClose}
      isBusy={update.isPending}
      isDirty={form.isDirty}
      error={update.error}
      action={{ label: t('common.actions.save'), onPress: submitForm }}
    >
      <TextField
        {...PHONE_INPUT_PROPS}
        control={form.control}
        name="phone"
        label={t('profile.details.phone')}
        autoComplete="tel"
        onSubmit={submitForm}
      />
    </Sheet>
  );
}
