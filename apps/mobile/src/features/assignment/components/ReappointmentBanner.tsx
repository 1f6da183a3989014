import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/feedback/Banner';
import { Button } from '@/shared/components/ui/Button';

/** Leads from an ended assignment, which old mails link to, to the active one for the same match. */
export function ReappointmentBanner({ assignment }: { assignment: RefereeAssignment }): ReactNode {
  const { t } = useTranslation();
  const key = assignment.status === 'pending' ? 'offered' : 'accepted';
  return (
    <Banner tone="lime" icon="calendar-outline" title={t(`assignment.reappointment.${key}`)}>
      <Button
        size="pill"
        className="self-start"
        label={t('assignment.reappointment.open')}
        onPress={() => router.push(`/assignments/${assignment.id}`)}
      />
    </Banner>
  );
}
