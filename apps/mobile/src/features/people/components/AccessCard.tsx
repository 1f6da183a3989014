import { accountEndpoints } from '@centrespot/domain/account/endpoints';
import type { User } from '@centrespot/domain/users/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DevicesSheet } from '@/features/profile/components/DevicesSheet';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { MenuRow } from '@/shared/components/cards/MenuRow';
import { Button } from '@/shared/components/ui/Button';
import { DeactivationSheet } from './DeactivationSheet';
import { InvitationRow } from './InvitationRow';
import { SignOutEverywhereSheet } from './SignOutEverywhereSheet';

/** An active user's invitation and devices, with the actions that revoke their access. */
export function AccessCard({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'devices' | 'signOut' | 'deactivation' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const sessionsQuery = useApiQuery(
    accountEndpoints.listUserSessions,
    { params: { id: user.id } },
    { enabled: openSheet === 'devices' },
  );
  return (
    <InfoCard title={t('account.title')}>
      <InvitationRow user={user} />
      <MenuRow
        icon="phone-portrait-outline"
        label={t('account.devices.title')}
        description={t('account.devices.description')}
        onPress={() => setOpenSheet('devices')}
      />
      <MenuRow
        icon="log-out-outline"
        label={t('people.signOutEverywhere.action')}
        description={t('people.signOutEverywhere.description')}
        onPress={() => setOpenSheet('signOut')}
      />
      <Button
        variant="danger"
        icon="person-remove-outline"
        label={t('people.deactivation.action')}
        onPress={() => setOpenSheet('deactivation')}
      />
      {openSheet === 'devices' && <DevicesSheet query={sessionsQuery} onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutEverywhereSheet user={user} onClose={closeSheet} />}
      {openSheet === 'deactivation' && <DeactivationSheet user={user} onClose={closeSheet} />}
    </InfoCard>
  );
}
