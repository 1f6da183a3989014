import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import type { BoardQuery } from '@centrespot/domain/board/schemas';
import type { BoardMatch } from '@centrespot/domain/board/types';
import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { MenuRow } from '@/shared/components/cards/MenuRow';
import { showToast } from '@/shared/components/feedback/toast';
import { SwitchRow } from '@/shared/components/form/SwitchRow';
import { Sheet } from '@/shared/components/layout/Sheet';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { Text } from '@/shared/components/ui/Text';
import { countSlots, hasDraft } from '../board-filter';
import type { ProposalState } from '../hooks/useProposal';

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
  const draftCount = countSlots(matches, hasDraft);
  const clearing = useApiMutation(boardEndpoints.clearDrafts, {
    onSuccess({ clearedCount }) {
      onClose();
      showToast({ title: t('board.clear.done', { count: clearedCount }) });
    },
  });

  function openScreen(href: Href): void {
    onClose();
    router.push(href);
  }

  if (isConfirmingClear) {
    return (
      <Sheet
        title={t('board.clear.title', { count: draftCount })}
        icon="trash-outline"
        tone="red"
        isBusy={clearing.isPending}
        error={clearing.error}
        action={{
          label: t('board.clear.confirm'),
          variant: 'danger',
          onPress: () => clearing.mutate({ body: { matchIds: matches.map(({ id }) => id) } }),
        }}
        onClose={onClose}
      >
        <Text tone="grey">{t('board.clear.message')}</Text>
      </Sheet>
    );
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
      {draftCount > 0 && (
        <MenuRow
          icon="trash-outline"
          tone="red"
          label={t('board.clear.action')}
          description={t('board.clear.description')}
          onPress={() => setIsConfirmingClear(true)}
        />
      )}
    </Sheet>
  );
}
