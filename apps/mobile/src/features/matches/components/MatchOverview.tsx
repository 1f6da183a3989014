import {
  canEditMatch,
  canPostponeMatch,
  getMatchStatus,
} from '@centrespot/domain/matches/lifecycle';
import type { MatchView } from '@centrespot/domain/matches/types';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/shared/components/feedback/Banner';
import { FeatureCard } from '@/shared/components/match/FeatureCard';
import { StatusPill } from '@/shared/components/match/StatusPill';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { useServerNow } from '@/shared/sync/useServerNow';
import { MatchStatusSheet, type MatchStatusAction } from './MatchStatusSheet';
import { PostponedBanner } from './PostponedBanner';

interface MatchOverviewProps {
  match: MatchView;
  /** The names of the active crew. */
  crewNames: readonly string[];
}

/** A match's card and status, with the actions that edit, postpone and cancel it. */
export function MatchOverview({ match, crewNames }: MatchOverviewProps): ReactNode {
  const { fixtureNo, cancelReason, postponeReason } = match;
  const { t } = useTranslation();
  const now = useServerNow();
  const [openAction, setOpenAction] = useState<MatchStatusAction | null>(null);
  const buttonProps = { size: 'pill', variant: 'secondary', className: 'grow' } as const;

  function openEditForm(): void {
    router.push(`/matches/${match.id}/edit`);
  }

  return (
    <>
      {cancelReason !== null && (
        <Banner
          tone="red"
          icon="ban-outline"
          title={t('matches.detail.cancelled')}
          message={cancelReason}
        />
      )}
      {postponeReason !== null && <PostponedBanner match={match} reason={postponeReason} />}
      <FeatureCard
        match={match}
        leading={<StatusPill status={getMatchStatus(match, now)} />}
        trailing={
          fixtureNo !== null && (
            <Text size="caption" weight="semibold" tone="grey" className="shrink">
              {t('matches.detail.fixtureNo', { fixtureNo })}
            </Text>
          )
        }
      />
      {match.status !== 'cancelled' && (
        <View className="flex-row flex-wrap gap-2">
          {canEditMatch(match, now) && (
            <Button
              {...buttonProps}
              label={t('common.actions.edit')}
              accessibleName={t('matches.form.editTitle')}
              onPress={openEditForm}
            />
          )}
          {canPostponeMatch(match) && (
            <Button
              {...buttonProps}
              label={t('matches.postpone.action')}
              onPress={() => setOpenAction('postpone')}
            />
          )}
          <Button
            {...buttonProps}
            variant="danger"
            label={t('matches.cancel.action')}
            onPress={() => setOpenAction('cancel')}
          />
        </View>
      )}
      {openAction && (
        <MatchStatusSheet
          action={openAction}
          match={match}
          crewNames={crewNames}
          onClose={() => setOpenAction(null)}
        />
      )}
    </>
  );
}
