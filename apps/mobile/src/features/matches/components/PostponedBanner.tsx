import { matchEndpoints } from '@centrespot/domain/matches/endpoints';
import type { MatchView } from '@centrespot/domain/matches/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCrewSheet } from '@/features/crew/hooks/useCrewSheet';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { Banner } from '@/shared/components/feedback/Banner';
import { ErrorBanner } from '@/shared/components/feedback/ErrorBanner';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { NewDateSheet } from './NewDateSheet';

interface PostponedBannerProps {
  match: MatchView;
  reason: string;
}

export function PostponedBanner({ match, reason }: PostponedBannerProps): ReactNode {
  const { t } = useTranslation();
  const { sheet, openSheet, closeSheet } = useCrewSheet();
  const reinstatement = useApiMutation(matchEndpoints.reinstateMatch, {
    onSuccess: () => showToast({ title: t('matches.reinstate.done') }),
  });
  return (
    <>
      <Banner icon="pause-circle-outline" title={t('matches.detail.postponed')} message={reason}>
        <View className="mt-1 max-w-sm flex-row flex-wrap gap-2">
          <Button
            size="pill"
            className="grow"
            variant="warning"
            label={t('matches.detail.setNewDate')}
            onPress={() => openSheet({ sheet: 'date' })}
          />
          <Button
            size="pill"
            className="grow"
            variant="secondary"
            label={t('matches.reinstate.action')}
            isBusy={reinstatement.isPending}
            onPress={() => reinstatement.mutate({ params: { id: match.id } })}
          />
        </View>
      </Banner>
      <ErrorBanner error={reinstatement.error} />
      {sheet === 'date' && <NewDateSheet match={match} onClose={closeSheet} />}
    </>
  );
}
