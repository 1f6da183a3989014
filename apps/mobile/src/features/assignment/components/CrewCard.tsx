import { ACTIVE_STATUSES, type RefereeAssignment } from '@centrespot/domain/assignments/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InfoCard } from '@/shared/components/cards/InfoCard';
import { InfoRow } from '@/shared/components/cards/InfoRow';
import { ROLE_ICONS } from '@/shared/components/match/RoleBadge';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Text } from '@/shared/components/ui/Text';
import { dialPhoneNumber } from '@/shared/external-links';
import { ROLE_TONES } from '@/shared/styles/theme';

export function CrewCard({ assignment }: { assignment: RefereeAssignment }): ReactNode {
  const { t } = useTranslation();
  const ownRole = ACTIVE_STATUSES.includes(assignment.status) ? assignment.role : null;
  return (
    <InfoCard title={t('assignment.crew.title')}>
      {assignment.crew.length === 0 && <Text tone="grey">{t('assignment.crew.empty')}</Text>}
      {assignment.crew.map(({ role, fullName: name, phone }) => (
        <InfoRow
          key={role}
          icon={ROLE_ICONS[role]}
          tone={ROLE_TONES[role]}
          label={t(`common.roles.${role}`)}
          value={role === ownRole ? t('assignment.crew.you', { name }) : name}
          trailing={
            phone !== undefined && (
              <IconButton
                icon="call-outline"
                tone="lime"
                label={t('assignment.crew.call', { name })}
                onPress={() => dialPhoneNumber(phone)}
              />
            )
          }
        />
      ))}
    </InfoCard>
  );
}
