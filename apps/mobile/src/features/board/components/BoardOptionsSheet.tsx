import type { BoardQuery } from '@centrespot/domain/board/schemas';
import type { BoardMatch } from '@centrespot/domain/board/types';
import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/shared/components/cards/MenuRow';
import { SwitchRow } from '@/shared/components/form/SwitchRow';
import { Sheet } from '@/shared/components/layout/Sheet';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { countSlots, hasDraft } from '../board-filter';
import type { ProposalState } from '../hooks/useProposal';
import { ClearDraftsSheet } from './ClearDraftsSheet';

interface BoardOptionsSheetProps extends Pick<ProposalState, 'allowSameDay' | 'setAllowSameDay'> {
  query: BoardQuery;
  matches: BoardMatch[];
  onClose: () => void;
}

export function BoardOptionsSheet(props: BoardOptionsSheetProps): ReactNode {
  const { query, matches, allowSameDay, setAllowSameDay, onClose } = props;
  const { t } = useTranslation();
  const isWideScreen = useIsWideScreen();
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const competitionId = query.competitionId ?? matches[0]?.competitionId;

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet title={t('board.options.title')} onClose={onClose}>
      {!isWideScreen && (
        <SwitchRow
          label={t('proposal.allowSameDay')}
          description={t('proposal.allowSameDayDescription')}
          value={allowSameDay}
          onChange={setAllowSameDay}
        />
      )}
      <MenuRow
        icon="scale-outline"
        label={t('board.options.fairness.label')}
        description={t('board.options.fairness.description')}
        onPress={() =>
          openScreen({ pathname: '/fairness', params: { competitionId, includeDrafts: 'true' } })
        }
      />
      <MenuRow
        icon="download-outline"
        label={t('board.options.exportFile.label')}
        description={t('board.options.exportFile.description')}
        onPress={() => openScreen({ pathname: '/export', params: query })}
      />
      {countSlots(matches, hasDraft) > 0 && (
        <MenuRow
          icon="trash-outline"
          tone="red"
          label={t('board.clear.action')}
          description={t('board.clear.description')}
          onPress={() => setIsConfirmingClear(true)}
        />
      )}
      {isConfirmingClear && (
        <ClearDraftsSheet
          matches={matches}
          onCleared={onClose}
          onClose={() => setIsConfirmingClear(false)}
        />
      )}
    </Sheet>
  );
}
