import type { CrewPick } from '@centrespot/domain/crew/crew-slots';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MatchLoader } from '@/features/matches/components/MatchLoader';
import { UnsavedChangesGuard } from '@/shared/components/form/UnsavedChangesGuard';
import { CrewBuilder } from './CrewBuilder';

export function CrewBuilderScreen({ matchId }: { matchId: string }): ReactNode {
  const { t } = useTranslation();
  const [picks, setPicks] = useState<CrewPick[]>([]);
  return (
    <>
      <MatchLoader matchId={matchId} title={t('matches.detail.title')}>
        {(match) => <CrewBuilder match={match} picks={picks} onPicksChange={setPicks} />}
      </MatchLoader>
      <UnsavedChangesGuard isDirty={picks.length > 0} saveStatus="idle" />
    </>
  );
}
