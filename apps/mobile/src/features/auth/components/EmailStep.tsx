import { associationEndpoints } from '@centrespot/domain/association/endpoints';
import { authEndpoints } from '@centrespot/domain/auth/endpoints';
import { requestCodeSchema } from '@centrespot/domain/auth/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRuntime } from '@/providers/runtime-context';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { Banner } from '@/shared/components/feedback/Banner';
import { ErrorBanner } from '@/shared/components/feedback/ErrorBanner';
import { EMAIL_INPUT_PROPS, TextField } from '@/shared/components/form/TextField';
import { useSchemaForm } from '@/shared/components/form/useSchemaForm';
import { Button } from '@/shared/components/ui/Button';
import { Logo } from '@/shared/components/ui/Logo';
import { Text } from '@/shared/components/ui/Text';
import { useObservable } from '@/shared/observable';
import { StaggeredBlock } from './StaggeredBlock';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const isRevoked = useObservable(useRuntime().session.isRevoked);
  const association = useApiQuery(associationEndpoints.getAssociation, {});
  const form = useSchemaForm(requestCodeSchema, { email: initialEmail });
  const request = useApiMutation(authEndpoints.requestCode, {
    onSuccess: (_result, { body }) => onCodeSent(body.email),
  });
  const submitForm = form.handleSubmit((body) => request.mutate({ body }));

  return (
    <>
      <StaggeredBlock index={0}>
        <View className="items-center gap-1">
          <Logo size={96} />
          <Text
            role="heading"
            aria-level={1}
            size="figure"
            weight="extrabold"
            className="mt-4 text-center"
          >
            {t('common.appName')}
          </Text>
          <Text size="secondary" weight="semibold" tone="lime" className="text-center">
            {association.data?.name ?? t('auth.tagline')}
          </Text>
        </View>
      </StaggeredBlock>
      <StaggeredBlock index={1}>
        {isRevoked && (
          <Banner
            tone="grey"
            icon="log-out-outline"
            title={t('auth.revokedTitle')}
            message={t('auth.revokedMessage')}
          />
        )}
        <TextField
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label={t('auth.emailLabel')}
          hint={t('auth.emailHint')}
          autoComplete="email"
          onSubmit={submitForm}
        />
        <ErrorBanner error={request.error} />
      </StaggeredBlock>
      <StaggeredBlock index={2}>
        <Button label={t('auth.sendCode')} isBusy={request.isPending} onPress={submitForm} />
      </StaggeredBlock>
    </>
  );
}
