import { boardEndpoints } from '@centrespot/domain/board/endpoints';
import type { BoardMatch } from '@centrespot/domain/board/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { showToast } from '@/shared/components/feedback/toast';
import { Sheet } from '@/shared/components/layout/Sheet';
import { Text } from '@/shared/components/ui/Text';
import { countSlots, hasDraft } from '../board-filter';

interface ClearDraftsSheetProps {
  matches: BoardMatch[];
  onCleared: () => void;
  onClose: () => void;
}

export function ClearDraftsSheet({
  matches,
  onCleared,
  onClose,
}: ClearDraftsSheetProps): ReactNode {
  const { t } = useTranslation();
  const clearing = useApiMutation(boardEndpoints.clearDrafts, {
    onSuccess({ clearedCount }) {
      onCleared();
      showToast({ title: t('board.clear.done', { count: clearedCount }) });
    },
  });
  return (
    <Sheet
      title={t('board.clear.title', { count: countSlots(matches, hasDraft) })}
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
