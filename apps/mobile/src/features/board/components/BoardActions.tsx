import type { BoardMatch } from '@centrespot/domain/board/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckboxRow } from '@/shared/components/form/CheckboxRow';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { Button } from '@/shared/components/ui/Button';
import { useIsOnline } from '@/state/useIsOnline';
import { countSlots, hasDraft, isSlotEmpty } from '../board-filter';
import type { ProposalState } from '../hooks/useProposal';
import { ProposalProgress } from './ProposalProgress';

interface BoardActionsProps extends ProposalState {
  matches: BoardMatch[];
  onSend: () => void;
}

/** The Propose and Send all buttons, or the progress of a running proposal. */
export function BoardActions(props: BoardActionsProps): ReactNode {
  const { matches, proposal, isRunning, allowSameDay, setAllowSameDay, startProposal } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isWideScreen = useIsWideScreen();
  if (proposal?.status === 'running') return <ProposalProgress proposal={proposal} />;

  const hasDrafts = countSlots(matches, hasDraft) > 0;
  const hasEmptySlots = countSlots(matches, isSlotEmpty) > 0;
  return (
    <View className="flex-row items-center gap-3">
      {isWideScreen && (
        <View className="w-56">
          <CheckboxRow
            label={t('proposal.allowSameDay')}
            isChecked={allowSameDay}
            onChange={setAllowSameDay}
          />
        </View>
      )}
      <Button
        variant={hasEmptySlots && !hasDrafts ? 'primary' : 'secondary'}
        icon={isWideScreen ? 'sparkles-outline' : undefined}
        label={t('proposal.action')}
        isBusy={isRunning}
        isDisabled={!isOnline || !hasEmptySlots}
        onPress={() => startProposal({ allowSameDay })}
        className="shrink grow"
      />
      <Button
        variant={hasDrafts ? 'primary' : 'secondary'}
        icon="paper-plane-outline"
        label={t('board.send.action')}
        isDisabled={!isOnline || !hasDrafts || isRunning}
        onPress={props.onSend}
        className="shrink grow"
      />
    </View>
  );
}
