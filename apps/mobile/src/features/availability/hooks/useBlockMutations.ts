import { availabilityEndpoints } from '@centrespot/domain/availability/endpoints';
import type { AvailabilityBlockInput } from '@centrespot/domain/availability/schemas';
import type { AvailabilityBlockView } from '@centrespot/domain/availability/types';
import { formatPeriod } from '@centrespot/domain/messages/period-text';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { showToast } from '@/shared/components/feedback/toast';
import { useFormatDate } from '@/shared/i18n/useFormatDate';

interface BlockMutationCallbacks {
  onSuccess?: () => void;
  onError: (error: Error) => void;
}

interface BlockMutations {
  createBlock: (refereeId: string, body: AvailabilityBlockInput) => void;
  replaceBlock: (blockId: string, body: AvailabilityBlockInput) => void;
  deleteBlock: (blockId: string) => void;
  isPending: boolean;
}

/** Changes blocks, and confirms each change in a toast. */
export function useBlockMutations({ onSuccess, onError }: BlockMutationCallbacks): BlockMutations {
  const { t } = useTranslation();
  const formatDate = useFormatDate();

  function confirmSave(block: AvailabilityBlockView): void {
    const count = block.coveredAssignments.length;
    onSuccess?.();
    showToast({
      title: t('availability.saved', { period: formatPeriod(block, t, formatDate) }),
      message: count > 0 ? t('availability.list.overlaps', { count }) : undefined,
    });
  }

  function confirmDeletion(): void {
    onSuccess?.();
    showToast({ title: t('availability.removed') });
  }

  const saveOptions = { onSuccess: confirmSave, onError };
  const creation = useApiMutation(availabilityEndpoints.createBlock, saveOptions);
  const replacement = useApiMutation(availabilityEndpoints.replaceBlock, saveOptions);
  const deletion = useApiMutation(availabilityEndpoints.deleteBlock, {
    onSuccess: confirmDeletion,
    onError,
  });
  return {
    createBlock: (id, body) => creation.mutate({ params: { id }, body }),
    replaceBlock: (id, body) => replacement.mutate({ params: { id }, body }),
    deleteBlock: (id) => deletion.mutate({ params: { id } }),
    isPending: creation.isPending || replacement.isPending || deletion.isPending,
  };
}
