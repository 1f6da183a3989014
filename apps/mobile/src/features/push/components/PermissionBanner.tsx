import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '@/providers/runtime-context';
import { Banner } from '@/shared/components/feedback/Banner';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { usePushToken } from '../hooks/usePushToken';

/** Renders nothing unless notification permission is denied. */
export function PermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const pushToken = usePushToken();
  const [areInstructionsOpen, setAreInstructionsOpen] = useState(false);

  async function openSettings(): Promise<void> {
    const isOpened = await services.pushGateway.openSettings();
    setAreInstructionsOpen(!isOpened);
    await pushToken.refetch();
  }

  if (pushToken.data !== null) return null;
  return (
    <Banner
      icon="notifications-off-outline"
      title={t('push.permission.title')}
      message={t('push.permission.message')}
    >
      <Button
        size="pill"
        variant="warning"
        label={t('push.permission.action')}
        onPress={openSettings}
        className="mt-1 self-start"
      />
      {areInstructionsOpen && (
        <Sheet
          title={t('push.permission.instructionsTitle')}
          icon="notifications-outline"
          onClose={() => setAreInstructionsOpen(false)}
        >
          <Text tone="grey">{t('push.permission.instructions')}</Text>
        </Sheet>
      )}
    </Banner>
  );
}
