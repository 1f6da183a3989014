import { authEndpoints } from '@centrespot/domain/auth/endpoints';
import { verifyCodeSchema } from '@centrespot/domain/auth/schemas';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRuntime } from '@/providers/runtime-context';
import { hasErrorCode } from '@/shared/api/errors';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { Banner } from '@/shared/components/feedback/Banner';
import { ErrorBanner } from '@/shared/components/feedback/ErrorBanner';
import { CodeField } from '@/shared/components/form/CodeField';
import { useSchemaForm } from '@/shared/components/form/useSchemaForm';
import { Button } from '@/shared/components/ui/Button';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Text } from '@/shared/components/ui/Text';
import { StaggeredBlock } from './StaggeredBlock';

const MAX_DEVICE_NAME_LENGTH = 80;

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

/** Returns the phone's name or the browser's, for the list of signed-in devices. */
function getDeviceName(): string {
  return Array.from(Constants.deviceName ?? '')
    .slice(0, MAX_DEVICE_NAME_LENGTH)
    .join('');
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const form = useSchemaForm(verifyCodeSchema, { email, code: '', deviceName: getDeviceName() });
  const verification = useApiMutation(authEndpoints.verifyCode, {
    onSuccess: ({ token }) => session.start(token),
    onError(error) {
      if (hasErrorCode(error, 'wrong_code'))
        form.setError('code', { message: t('errors.wrong_code') });
    },
  });
  const resend = useApiMutation(authEndpoints.requestCode, { onSuccess: () => form.reset() });
  const submitForm = form.handleSubmit((body) => verification.mutate({ body }));
  const verificationError = hasErrorCode(verification.error, 'wrong_code')
    ? null
    : verification.error;

  return (
    <>
      <StaggeredBlock index={0}>
        <View className="items-center gap-1">
          <IconTile icon="mail-outline" size={80} isRound />
          <Text
            role="heading"
            aria-level={1}
            size="title"
            weight="extrabold"
            className="mt-4 text-center"
          >
            {t('auth.codeTitle')}
          </Text>
          <Text size="secondary" tone="grey" className="text-center">
            {t('auth.codeSentTo')}
          </Text>
          <Text weight="bold" className="w-full text-center">
            {email}
          </Text>
        </View>
      </StaggeredBlock>
      <StaggeredBlock index={1}>
        <CodeField
          control={form.control}
          name="code"
          label={t('auth.codeLabel')}
          hint={t('auth.codeHint')}
          onSubmit={submitForm}
        />
        <ErrorBanner error={resend.error ?? verificationError} />
        {resend.isSuccess && (
          <Banner tone="green" icon="checkmark-circle-outline" title={t('auth.codeResent')} />
        )}
      </StaggeredBlock>
      <StaggeredBlock index={2}>
        <Button label={t('auth.signIn')} isBusy={verification.isPending} onPress={submitForm} />
        <View className="flex-row flex-wrap justify-center">
          <Button
            variant="link"
            size="pill"
            label={t('auth.resendCode')}
            isBusy={resend.isPending}
            onPress={() => resend.mutate({ body: { email } })}
          />
          <Button
            variant="link"
            size="pill"
            label={t('auth.changeEmail')}
            onPress={onChangeEmail}
          />
        </View>
      </StaggeredBlock>
    </>
  );
}
