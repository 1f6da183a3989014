import type { CrewPick } from '@centrespot/domain/crew/crew-slots';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CrewBuilder } from '@/features/crew/components/CrewBuilder';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { UnsavedChangesGuard } from '@/shared/components/form/UnsavedChangesGuard';
import { HomeHeader } from '@/shared/components/layout/HomeHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { SplitView } from '@/shared/components/layout/SplitView';
import { IconButton } from '@/shared/components/ui/IconButton';
import { useMatchSelection } from '../hooks/useMatchSelection';
import { MatchList } from './MatchList';
import { MatchLoader } from './MatchLoader';

export function MatchesScreen(): ReactNode {
  const { t } = useTranslation();
  const { selectedId } = useMatchSelection();
  // Held here, so that unsent picks survive while the detail pane shows another match.
  const [picksByMatchId, setPicksByMatchId] = useState<Record<string, CrewPick[]>>({});
  const hasUnsentPicks = Object.values(picksByMatchId).some((picks) => picks.length > 0);

  function renderCrewBuilder(matchId: string): ReactNode {
    return (
      <MatchLoader matchId={matchId} title={t('matches.detail.title')}>
        {(match) => (
          <CrewBuilder
            match={match}
            picks={picksByMatchId[matchId] ?? []}
            onPicksChange={(picks) =>
              setPicksByMatchId((previous) => ({ ...previous, [matchId]: picks }))
            }
          />
        )}
      </MatchLoader>
    );
  }

  return (
    <SplitView
      selectedId={selectedId}
      renderDetail={renderCrewBuilder}
      placeholder={
        <EmptyState
          icon="football-outline"
          title={t('matches.list.placeholderTitle')}
          message={t('matches.list.placeholderMessage')}
        />
      }
    >
      <Screen
        header={
          <HomeHeader
            title={t('navigation.tabs.matches')}
            actions={
              <IconButton
                icon="download-outline"
                label={t('navigation.menu.exportFile.label')}
                onPress={() => router.push('/export')}
              />
            }
          />
        }
      >
        <MatchList picksByMatchId={picksByMatchId} />
      </Screen>
      <UnsavedChangesGuard isDirty={hasUnsentPicks} saveStatus="idle" />
    </SplitView>
  );
}
