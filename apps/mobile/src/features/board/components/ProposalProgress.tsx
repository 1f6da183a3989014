import { proposalEndpoints } from '@centrespot/domain/proposals/endpoints';
import type { Proposal } from '@centrespot/domain/proposals/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { showErrorToast, showToast } from '@/shared/components/feedback/toast';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { Button } from '@/shared/components/ui/Button';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { Text } from '@/shared/components/ui/Text';

export function ProposalProgress({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const isWideScreen = useIsWideScreen();
  const cancellation = useApiMutation(proposalEndpoints.discardProposal, {
    onSuccess: () => showToast({ title: t('proposal.cancelled') }),
    onError: showErrorToast,
  });
  const percent = Math.round(proposal.progress * 100);
  return (
    <View className={`flex-row items-center gap-4 ${isWideScreen ? 'w-[440px]' : ''}`}>
      <View
        accessible
        role="progressbar"
        aria-label={t('proposal.running')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="flex-1 gap-1.5"
      >
        <View className="flex-row justify-between gap-2">
          <Text size="secondary" weight="semibold" className="shrink">
            {t('proposal.running')}
          </Text>
          <Text size="secondary" weight="bold" tone="lime">
            {t('proposal.percent', { percent })}
          </Text>
        </View>
        <ProgressBar fraction={proposal.progress} tone="lime" />
      </View>
      <Button
        variant="secondary"
        label={t('common.actions.cancel')}
        accessibleName={t('proposal.cancel')}
        isBusy={cancellation.isPending}
        onPress={() => cancellation.mutate({ params: { id: proposal.id } })}
      />
    </View>
  );
}
