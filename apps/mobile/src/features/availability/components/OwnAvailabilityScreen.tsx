import { isAssignmentUpcoming } from '@centrespot/domain/assignments/status';
import { useCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssignments } from '@/shared/sync/useAssignments';
import { useServerNow } from '@/shared/sync/useServerNow';
import { useSnapshot } from '@/shared/sync/useSnapshot';
import { AvailabilityScreen } from './AvailabilityScreen';

export function OwnAvailabilityScreen(): ReactNode {
  const { t } = useTranslation();
  const { user, association } = useSnapshot();
  const [{ timeZone }] = useCalendars();
  const now = useServerNow();
  const heldAssignments = useAssignments().filter((assignment) =>
    isAssignmentUpcoming(assignment, now),
  );
  return (
    <AvailabilityScreen
      subtitle={t('availability.subtitle')}
      owner={{ refereeId: user.id, heldAssignments, timeZone: timeZone ?? association.timeZone }}
    />
  );
}
