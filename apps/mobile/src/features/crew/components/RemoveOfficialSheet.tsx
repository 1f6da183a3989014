import type { StaffAssignment } from '@centrespot/domain/assignments/types';
import { crewEndpoints } from '@centrespot/domain/crew/endpoints';
import type { MatchView } from '@centrespot/domain/matches/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { showToast } from '@/shared/components/feedback/toast';
import { Sheet } from '@/shared/components/layout/Sheet';
import { MatchSummary } from '@/shared/components/match/MatchSummary';
import { Text } from '@/shared/components/ui/Text';

interface RemoveOfficialSheetProps {
  match: MatchView;
  assignment: StaffAssignment;
  onClose: () => void;
}

/** Records that nobody held the assignment's role in a match that has started. */
export function RemoveOfficialSheet({
  match,
  assignment: { role, referee },
  onClose,
}: RemoveOfficialSheetProps): ReactNode {
  const { t } = useTranslation();
  const correction = useApiMutation(crewEndpoints.correctCrew, {
    onSuccess() {
      onClose();
      showToast({ title: t('crew.correction.done') });
    },
  });
  const input = { params: { id: match.id }, body: { crew: [{ role, refereeId: null }] } };
  return (
    <Sheet
      title={t('crew.correction.removeTitle', { name: referee.fullName })}
      icon="person-remove-outline"
      tone="red"
      onClose={onClose}
      isBusy={correction.isPending}
      error={correction.error}
      action={{
        label: t('crew.correction.removeConfirm'),
        variant: 'danger',
        onPress: () => correction.mutate(input),
      }}
    >
      <MatchSummary match={match} detail={t(`common.roles.${role}`)} />
      <Text tone="grey">{t('crew.correction.removeMessage')}</Text>
    </Sheet>
  );
}
