import { importEndpoints } from '@centrespot/domain/imports/endpoints';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { Banner } from '@/shared/components/feedback/Banner';
import { showToast } from '@/shared/components/feedback/toast';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';

/** Offers to invite the imported referees who are still waiting. Without any, it renders nothing. */
export function InviteBanner(): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data } = useApiQuery(importEndpoints.countUninvitedReferees, {}, { topics: ['users'] });
  const invitation = useApiMutation(importEndpoints.inviteReferees, {
    onSuccess({ invitedCount }) {
      setIsConfirming(false);
      showToast({ title: t('importing.invitations.sent', { count: invitedCount }) });
    },
  });

  const count = data?.uninvitedCount ?? 0;
  if (count === 0) return null;
  return (
    <Banner tone="cyan" icon="mail-outline" title={t('importing.invitations.waiting', { count })}>
      <Button
        size="pill"
        variant="secondary"
        className="self-start"
        label={t('importing.invitations.open')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Sheet
          title={t('importing.invitations.confirmTitle', { count })}
          icon="mail-outline"
          isBusy={invitation.isPending}
          error={invitation.error}
          onClose={() => setIsConfirming(false)}
          action={{
            label: t('importing.invitations.confirm'),
            onPress: () => invitation.mutate({}),
          }}
        >
          <Text tone="grey">{t('importing.invitations.confirmMessage')}</Text>
        </Sheet>
      )}
    </Banner>
  );
}
