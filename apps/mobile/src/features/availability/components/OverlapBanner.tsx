import { hasOpenReleaseRequest } from '@centrespot/domain/assignments/status';
import type { RefereeAssignment } from '@centrespot/domain/assignments/types';
import { formatFixture } from '@centrespot/domain/messages/match-text';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/features/assignment/components/ReasonSheet';
import { ReleaseSheet } from '@/features/assignment/components/ReleaseSheet';
import { Banner } from '@/shared/components/feedback/Banner';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { Pill } from '@/shared/components/ui/Pill';
import { useCurrentUser } from '@/state/useCurrentUser';
import { useIsOnline } from '@/state/useIsOnline';
import { OverlappedMatch } from './OverlappedMatch';

/** Lists the assignments that blocks overlap, each with its decline or release action. */
export function OverlapBanner({ assignments }: { assignments: RefereeAssignment[] }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const audience = useCurrentUser().role === 'referee' ? 'referee' : 'staff';
  const [selectedAssignment, selectAssignment] = useState<RefereeAssignment | null>(null);
  const closeSheet = (): void => selectAssignment(null);

  function confirmDecline(): void {
    closeSheet();
    showToast({ title: t('assignment.decline.done') });
  }

  function renderButton(
    { match }: RefereeAssignment,
    label: string,
    onPress: () => void,
  ): ReactNode {
    return (
      <Button
        size="pill"
        variant="warning"
        label={label}
        accessibleName={t('availability.overlap.actionName', {
          action: label,
          fixture: formatFixture(match, t),
        })}
        isDisabled={!isOnline}
        onPress={onPress}
      />
    );
  }

  function renderAction(assignment: RefereeAssignment): ReactNode {
    if (audience === 'staff') {
      const openMatch = (): void => router.push(`/matches/${assignment.matchId}`);
      return renderButton(assignment, t('availability.overlap.openMatch'), openMatch);
    }
    if (hasOpenReleaseRequest(assignment)) {
      return <Pill tone="yellow" icon="time-outline" label={t('assignment.release.requested')} />;
    }
    const kind = assignment.status === 'accepted' ? 'release' : 'decline';
    return renderButton(assignment, t(`assignment.${kind}.action`), () =>
      selectAssignment(assignment),
    );
  }

  return (
    <>
      {assignments.length > 0 && (
        <Banner
          title={t(`availability.overlap.${audience}.title`, { count: assignments.length })}
          message={t(`availability.overlap.${audience}.message`)}
        >
          {assignments.map((assignment) => (
            <OverlappedMatch
              key={assignment.id}
              assignment={assignment}
              action={renderAction(assignment)}
            />
          ))}
        </Banner>
      )}
      {selectedAssignment?.status === 'accepted' && (
        <ReleaseSheet assignment={selectedAssignment} onClose={closeSheet} />
      )}
      {selectedAssignment?.status === 'pending' && (
        <ReasonSheet
          kind="decline"
          assignment={selectedAssignment}
          onSuccess={confirmDecline}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
