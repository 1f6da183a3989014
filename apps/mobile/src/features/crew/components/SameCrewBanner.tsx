import { toSlotRequest, type CrewPick } from '@centrespot/domain/crew/crew-slots';
import { crewEndpoints } from '@centrespot/domain/crew/endpoints';
import { formatList } from '@centrespot/domain/messages/list-format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { Banner } from '@/shared/components/feedback/Banner';
import { showErrorToast, showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { playConfirmationHaptic } from '@/shared/haptics';
import { listWarnings } from '../list-warnings';

interface SameCrewBannerProps {
  matchId: string;
  previousCrew: readonly CrewPick[];
  /** Receives the crew as unsent picks when a warning stops the offers, so that staff can decide. */
  onWarnings: (picks: CrewPick[]) => void;
}

/** Offers a rescheduled match to the crew that it had. Renders nothing if there was none. */
export function SameCrewBanner({
  matchId,
  previousCrew,
  onWarnings,
}: SameCrewBannerProps): ReactNode {
  const { t } = useTranslation();
  const invitation = useApiMutation(crewEndpoints.sendCrew, {
    onSuccess({ assignments }) {
      playConfirmationHaptic();
      showToast({ title: t('crew.send.done', { count: assignments.length }) });
    },
    onError(error) {
      const warnings = listWarnings(error);
      showErrorToast(error);
      if (warnings.length === 0) return;
      onWarnings(
        previousCrew.map((pick) => ({
          ...pick,
          problems: warnings.filter(({ refereeId }) => refereeId === pick.refereeId),
        })),
      );
    },
  });
  if (previousCrew.length === 0) return null;

  const crew = previousCrew.map(toSlotRequest);
  const names = previousCrew.map(({ fullName }) => fullName);
  return (
    <Banner
      tone="lime"
      icon="calendar-outline"
      title={t('crew.sameCrew.title')}
      message={t('crew.sameCrew.message', { names: formatList(names, t) })}
    >
      <Button
        size="pill"
        label={t('crew.sameCrew.action')}
        isBusy={invitation.isPending}
        onPress={() => invitation.mutate({ params: { id: matchId }, body: { crew } })}
        className="mt-1 self-start"
      />
    </Banner>
  );
}
