import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/features/auth/hooks/useSignOut';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('auth.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet
          title={t('profile.signOut.title')}
          icon="log-out-outline"
          tone="red"
          onClose={() => setIsConfirming(false)}
          action={{ label: t('auth.signOut'), variant: 'danger', onPress: signOut }}
        >
          <Text tone="grey">{t('profile.signOut.message')}</Text>
        </Sheet>
      )}
    </>
  );
}
