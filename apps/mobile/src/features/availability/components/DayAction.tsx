import type { AvailabilityBlock } from '@centrespot/domain/availability/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/shared/components/feedback/toast';
import { Button, type ButtonProps } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { useFormatDate } from '@/shared/i18n/useFormatDate';
import { useIsOnline } from '@/state/useIsOnline';
import type { AvailabilityDay } from '../availability-days';
import type { AvailabilityOwner } from '../availability-owner';
import { useBlockMutations } from '../hooks/useBlockMutations';

interface DayActionProps {
  day: AvailabilityDay;
  owner: AvailabilityOwner;
  onEdit: (block: AvailabilityBlock) => void;
}

/** Blocks or unblocks the selected day in one tap. */
export function DayAction({ day, owner, onEdit }: DayActionProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const isOnline = useIsOnline();
  const { createBlock, deleteBlock, isPending } = useBlockMutations({ onError: showErrorToast });

  function getButtonProps(): ButtonProps {
    const dayText = formatDate(day.date, 'shortDate');
    const block = day.blocks.find(({ startTime }) => startTime === null);
    if (!block) {
      return {
        label: t('availability.blockDay', { day: dayText }),
        onPress: () =>
          createBlock(owner.refereeId, { startDate: day.key, timeZone: owner.timeZone }),
      };
    }
    // Deleting a range or a weekly block would unblock other days too.
    if (block.startDate !== block.endDate) {
      return {
        label: t('availability.editBlock'),
        variant: 'secondary',
        onPress: () => onEdit(block),
      };
    }
    return {
      label: t('availability.unblockDay', { day: dayText }),
      variant: 'secondary',
      onPress: () => deleteBlock(block.id),
    };
  }

  return (
    <>
      {!isOnline && (
        <Text size="caption" tone="yellow" className="text-center">
          {t('availability.offlineNote')}
        </Text>
      )}
      <Button {...getButtonProps()} isBusy={isPending} isDisabled={!isOnline} />
    </>
  );
}
