import { getSlotId } from '@centrespot/domain/board/keys';
import type { BoardMatch } from '@centrespot/domain/board/types';
import { proposalEndpoints } from '@centrespot/domain/proposals/endpoints';
import type { Proposal } from '@centrespot/domain/proposals/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { Banner } from '@/shared/components/feedback/Banner';
import { showErrorToast, showToast } from '@/shared/components/feedback/toast';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { Button } from '@/shared/components/ui/Button';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Text } from '@/shared/components/ui/Text';
import { useIsOnline } from '@/state/useIsOnline';
import { countSlots, isSlotEmpty } from '../board-filter';
import type { ProposalState } from '../hooks/useProposal';
import { hasSameDayExclusion, indexUnfilledSlots, type UnfilledSlot } from '../unfilled-slots';

interface ProposalPanelProps extends Pick<
  ProposalState,
  'proposal' | 'isRunning' | 'startProposal'
> {
  matches: BoardMatch[];
}

/** Lists the slots that `proposal` could not fill and that are still empty. */
function listUnfilledSlots(proposal: Proposal, matches: BoardMatch[]): UnfilledSlot[] {
  const unfilledSlotsById = indexUnfilledSlots(proposal);
  return matches.flatMap(({ id: matchId, slots }) =>
    slots
      .filter(isSlotEmpty)
      .flatMap(({ role }) => unfilledSlotsById.get(getSlotId({ matchId, role })) ?? []),
  );
}

function hasPicksOutside(proposal: Proposal, matches: BoardMatch[]): boolean {
  const matchIds = new Set(matches.map(({ id }) => id));
  return proposal.slots.some(
    ({ outcome, matchId }) => outcome === 'proposed' && !matchIds.has(matchId),
  );
}

function ProposalResult(props: ProposalPanelProps & { proposal: Proposal }): ReactNode {
  const { proposal, matches, isRunning, startProposal } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const buttonClasses = useIsWideScreen() ? '' : 'shrink grow';
  const undo = useApiMutation(proposalEndpoints.discardProposal, {
    onSuccess: () =>
      showToast({ title: t('proposal.undone'), message: t('proposal.undoneMessage') }),
    onError: showErrorToast,
  });
  const draftCount = countSlots(matches, ({ draft }) => draft?.proposalId === proposal.id);
  const unfilledSlots = listUnfilledSlots(proposal, matches);
  if (draftCount === 0 && unfilledSlots.length === 0) return null;

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2 rounded-2xl border border-cyan/35 bg-card p-2.5">
      <View role="status" className="shrink grow basis-64 flex-row items-center gap-3">
        <IconTile icon="sparkles-outline" tone="cyan" size={36} />
        <View className="flex-1">
          <View className="flex-row flex-wrap gap-x-3">
            {draftCount > 0 && (
              <Text size="secondary" weight="bold">
                {t('proposal.proposed', { count: draftCount })}
              </Text>
            )}
            {unfilledSlots.length > 0 && (
              <Text size="secondary" weight="bold" tone="yellow" className="shrink">
                {t('proposal.unfilled', { count: unfilledSlots.length })}
              </Text>
            )}
          </View>
          {draftCount > 0 && (
            <Text size="caption" tone="grey">
              {t(
                hasPicksOutside(proposal, matches)
                  ? 'proposal.coversOtherMatches'
                  : 'proposal.nothingSent',
              )}
            </Text>
          )}
        </View>
      </View>
      {unfilledSlots.some(hasSameDayExclusion) && (
        <Button
          size="pill"
          variant="secondary"
          label={t('proposal.retryWithSameDay')}
          isBusy={isRunning}
          isDisabled={!isOnline}
          onPress={() => startProposal({ allowSameDay: true })}
          className={buttonClasses}
        />
      )}
      {draftCount > 0 && (
        <Button
          size="pill"
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('proposal.undo')}
          isBusy={undo.isPending}
          isDisabled={!isOnline}
          onPress={() => undo.mutate({ params: { id: proposal.id } })}
          className={buttonClasses}
        />
      )}
    </View>
  );
}

/** The outcome of the latest proposal, for as long as any of it is left on the board. */
export function ProposalPanel({ proposal, ...props }: ProposalPanelProps): ReactNode {
  const { t } = useTranslation();
  if (proposal?.status === 'done') return <ProposalResult proposal={proposal} {...props} />;
  if (!proposal?.failure || proposal.failure === 'cancelled') return null;
  if (countSlots(props.matches, isSlotEmpty) === 0) return null;
  return (
    <Banner
      tone="red"
      icon="alert-circle-outline"
      title={t(`proposal.failures.${proposal.failure}`)}
      message={t('proposal.failureMessage')}
    />
  );
}
