import { assignmentEndpoints } from '@centrespot/domain/assignments/endpoints';
import { toMatchSnapshot } from '@centrespot/domain/matches/snapshot';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/shared/api/errors';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { Sheet } from '@/shared/components/layout/Sheet';
import { MatchSummary } from '@/shared/components/match/MatchSummary';
import { Text } from '@/shared/components/ui/Text';
import { useAnswerConfirmation } from '../hooks/useAnswerConfirmation';
import { ChangeBanner } from './ChangeBanner';
import type { AssignmentSheetProps } from './ReasonSheet';

export function AcceptSheet({ assignment, onClose }: AssignmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirmAnswer = useAnswerConfirmation(onClose);
  // A referee must not accept an edit that is unseen. The sheet keeps the version that it opened
  // with until the server refuses it, and then shows the change and asks again.
  const [initialMatch] = useState(assignment.match);
  const [isChangeShown, setIsChangeShown] = useState(false);
  const displayedMatch = isChangeShown ? assignment.match : initialMatch;

  const acceptance = useApiMutation(assignmentEndpoints.acceptAssignment, {
    onSuccess: () => confirmAnswer(t('assignment.accept.done')),
    onError(error) {
      if (hasErrorCode(error, 'match_changed')) setIsChangeShown(true);
    },
  });

  return (
    <Sheet
      title={t('assignment.accept.title')}
      icon="checkmark-outline"
      onClose={onClose}
      isBusy={acceptance.isPending}
      error={acceptance.error}
      action={{
        label: t('assignment.accept.confirm'),
        isDisabled: hasErrorCode(acceptance.error, 'no_longer_active'),
        onPress: () =>
          acceptance.mutate({
            params: { id: assignment.id },
            body: { matchVersion: displayedMatch.version },
          }),
      }}
    >
      {isChangeShown && (
        <ChangeBanner previousMatch={toMatchSnapshot(initialMatch)} match={displayedMatch} />
      )}
      <MatchSummary match={displayedMatch} detail={t(`common.roles.${assignment.role}`)} />
      <Text size="secondary" tone="grey">
        {t('assignment.accept.message')}
      </Text>
    </Sheet>
  );
}
