import { hasOpenReleaseRequest } from '@centrespot/domain/assignments/status';
import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/shared/components/feedback/Banner';

/** Explains why an assignment ended early, or the state of its release request. */
export function OutcomeBanner({ assignment }: { assignment: RefereeAssignment }): ReactNode {
  const { t } = useTranslation();
  const { match, status, declineReason, releaseRequest } = assignment;

  if (match.status === 'cancelled' || match.status === 'postponed') {
    const reason = match.cancelReason ?? match.postponeReason ?? undefined;
    return (
      <Banner
        icon="close-circle-outline"
        title={t(`assignment.outcome.${match.status}`)}
        message={reason}
      />
    );
  }
  if (status === 'declined' || status === 'expired' || status === 'withdrawn') {
    return (
      <Banner
        tone="grey"
        icon="information-circle-outline"
        title={t(`assignment.outcome.${status}`)}
        message={declineReason ?? undefined}
      />
    );
  }
  if (releaseRequest === null || match.status === 'completed') return null;
  return hasOpenReleaseRequest(assignment) ? (
    <Banner
      icon="hourglass-outline"
      title={t('assignment.release.requested')}
      message={t('assignment.release.message')}
    />
  ) : (
    <Banner
      title={t('assignment.release.refused')}
      message={t('assignment.release.refusedMessage')}
    />
  );
}
