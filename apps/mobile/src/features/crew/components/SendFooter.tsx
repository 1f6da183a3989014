import { getDefaultDeadline } from '@centrespot/domain/assignments/deadline';
import type { Timestamp } from '@centrespot/domain/common/time';
import { toSlotRequest, type CrewPick } from '@centrespot/domain/crew/crew-slots';
import { crewEndpoints } from '@centrespot/domain/crew/endpoints';
import type { CrewWarning } from '@centrespot/domain/eligibility/types';
import type { MatchView } from '@centrespot/domain/matches/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { ErrorBanner } from '@/shared/components/feedback/ErrorBanner';
import { showToast } from '@/shared/components/feedback/toast';
import { Sheet } from '@/shared/components/layout/Sheet';
import { MatchSummary } from '@/shared/components/match/MatchSummary';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { playConfirmationHaptic } from '@/shared/haptics';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { useServerNow } from '@/shared/sync/useServerNow';
import { useIsOnline } from '@/state/useIsOnline';
import { listWarnings } from '../list-warnings';
import { DeadlineSheet } from './DeadlineSheet';
import { WarningBanner } from './WarningBanner';

interface SendFooterProps {
  match: MatchView;
  picks: readonly CrewPick[];
  onSaved: () => void;
}

/** Sends the offers whole. Only warnings that the server reported and staff saw are overridden. */
export function SendFooter({ match, picks, onSaved }: SendFooterProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const now = useServerNow();
  const isOnline = useIsOnline();
  const [manualDeadline, setManualDeadline] = useState<Timestamp>();
  const [isDeadlineOpen, setIsDeadlineOpen] = useState(false);
  const [warnings, setWarnings] = useState<CrewWarning[]>([]);
  const deadline = manualDeadline ?? getDefaultDeadline(now, match.kickoffAt, now);

  const submission = useApiMutation(crewEndpoints.sendCrew, {
    onSuccess({ assignments }) {
      playConfirmationHaptic();
      onSaved();
      showToast({ title: t('crew.send.done', { count: assignments.length }) });
    },
    onError: (error) => setWarnings([...warnings, ...listWarnings(error)]),
  });
  const failure = listWarnings(submission.error).length === 0 ? submission.error : null;

  function sendOffers(): void {
    const overrideRefereeIds = warnings.map(({ refereeId }) => refereeId);
    submission.mutate({
      params: { id: match.id },
      body: { crew: picks.map(toSlotRequest), respondBy: manualDeadline, overrideRefereeIds },
    });
  }

  return (
    <>
      {warnings.length === 0 && <ErrorBanner error={failure} />}
      <View className="-my-1 -mr-4 flex-row items-center gap-2">
        <View className="flex-1">
          <Text size="secondary" weight="semibold" numberOfLines={1}>
            {picks.map(({ fullName }) => fullName).join(', ')}
          </Text>
          <Text size="caption" tone="grey">
            {isOnline
              ? t('crew.answerBy', { deadline: formatDate(deadline, 'shortDateTime') })
              : t('crew.send.offline')}
          </Text>
        </View>
        <Button
          size="pill"
          variant="link"
          label={t('crew.deadline.action')}
          accessibleName={t('crew.deadline.change')}
          onPress={() => setIsDeadlineOpen(true)}
        />
      </View>
      <Button
        icon="paper-plane-outline"
        label={t('crew.send.action', { count: picks.length })}
        isBusy={submission.isPending}
        isDisabled={!isOnline}
        onPress={sendOffers}
      />
      {isDeadlineOpen && (
        <DeadlineSheet
          match={match}
          deadline={deadline}
          isManual={manualDeadline !== undefined}
          onChange={setManualDeadline}
          onClose={() => setIsDeadlineOpen(false)}
        />
      )}
      {warnings.length > 0 && (
        <Sheet
          title={t('crew.override.title')}
          subtitle={t('crew.override.subtitle')}
          icon="warning-outline"
          tone="yellow"
          onClose={() => setWarnings([])}
          isBusy={submission.isPending}
          error={failure}
          action={{ label: t('crew.override.confirm'), variant: 'warning', onPress: sendOffers }}
        >
          <MatchSummary match={match} />
          <WarningBanner problems={warnings} />
          <Text size="secondary" tone="grey">
            {t('crew.override.message')}
          </Text>
        </Sheet>
      )}
    </>
  );
}
