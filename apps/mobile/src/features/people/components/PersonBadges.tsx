import { getAccountStatus } from '@centrespot/domain/users/account-status';
import type { User } from '@centrespot/domain/users/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/shared/components/ui/Pill';
import { useCurrentUser } from '@/state/useCurrentUser';

const STATUS_TONES = {
  active: 'green',
  uninvited: 'yellow',
  deactivated: 'red',
  anonymised: 'grey',
} as const;

export function PersonBadges({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const { id, role, category, licenceNo } = user;
  const status = getAccountStatus(user);
  return (
    <>
      {role !== 'referee' && (
        <Pill
          label={t(`common.userRoles.${role}`)}
          tone={role === 'admin' ? 'lime' : 'cyan'}
          icon={role === 'admin' ? 'shield-checkmark-outline' : 'clipboard-outline'}
        />
      )}
      {category && (
        <Pill label={t(`common.categories.${category}`)} tone="cyan" icon="ribbon-outline" />
      )}
      {licenceNo !== null && <Pill label={licenceNo} tone="grey" icon="id-card-outline" />}
      <Pill label={t(`people.statuses.${status}`)} tone={STATUS_TONES[status]} hasDot />
      {id === currentUser.id && <Pill label={t('people.you')} tone="grey" />}
    </>
  );
}
