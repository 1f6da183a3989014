import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import { MAX_BOARD_MATCHES } from '@centrespot/domain/board/schemas';
import type { Round } from '@centrespot/domain/board/types';
import { sumBy } from 'es-toolkit/math';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { Banner } from '@/shared/components/feedback/Banner';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { IconButton } from '@/shared/components/ui/IconButton';
import { countSlots, isSlotHeld } from '../board-filter';
import { toBoardQuery, type BoardScope } from '../board-scope';
import { BOARD_TOPICS } from '../board-topics';
import { useBoardFilter } from '../hooks/useBoardFilter';
import { useProposal } from '../hooks/useProposal';
import { BoardActions } from './BoardActions';
import { BoardEmptyState } from './BoardEmptyState';
import { BoardFilterBar } from './BoardFilterBar';
import { BoardMatches } from './BoardMatches';
import { BoardOptionsSheet } from './BoardOptionsSheet';
import { ProposalPanel } from './ProposalPanel';
import { ScopeBar } from './ScopeBar';
import { SendSheet } from './SendSheet';

export function RoundBoard({ scope, rounds }: { scope: BoardScope; rounds: Round[] }): ReactNode {
  const { t } = useTranslation();
  const isWideScreen = useIsWideScreen();
  const query = toBoardQuery(scope);
  const board = useApiQuery(boardEndpoints.getBoard, { query }, { topics: BOARD_TOPICS });
  const matches = board.data?.matches ?? [];
  const filterState = useBoardFilter(matches);
  const proposalState = useProposal(board);
  const [openSheet, setOpenSheet] = useState<'options' | 'send' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const hasMatches = matches.length > 0;

  const actions = hasMatches && (
    <BoardActions matches={matches} {...proposalState} onSend={() => setOpenSheet('send')} />
  );
  const progress = t('board.progress', {
    heldCount: countSlots(matches, isSlotHeld),
    slotCount: sumBy(matches, ({ slots }) => slots.length),
  });
  const header = (
    <PushedHeader
      canRefresh
      title={t('board.title')}
      subtitle={hasMatches ? progress : undefined}
      actions={
        <View className="flex-row items-center gap-1">
          {isWideScreen && actions}
          <IconButton
            icon="ellipsis-horizontal"
            label={t('board.options.title')}
            onPress={() => setOpenSheet('options')}
          />
        </View>
      }
    />
  );
  const toolbar = (
    <>
      <ScopeBar scope={scope} rounds={rounds} matchCount={board.data?.matches.length} />
      {hasMatches && <BoardFilterBar {...filterState} />}
      {board.data?.isTruncated && (
        <Banner
          title={t('board.truncated.title', { max: MAX_BOARD_MATCHES })}
          message={t('board.truncated.message')}
        />
      )}
      <ProposalPanel matches={matches} {...proposalState} />
    </>
  );

  return (
    <Screen header={header} footer={!isWideScreen && actions}>
      <BoardMatches
        matches={matches}
        visibleMatches={filterState.visibleMatches}
        proposal={proposalState.proposal}
        toolbar={toolbar}
        emptyState={
          <BoardEmptyState board={board} scope={scope} onShowAll={filterState.resetFilter} />
        }
      />
      {openSheet === 'options' && (
        <BoardOptionsSheet
          query={query}
          matches={matches}
          {...proposalState}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'send' && <SendSheet query={query} onClose={closeSheet} />}
    </Screen>
  );
}
