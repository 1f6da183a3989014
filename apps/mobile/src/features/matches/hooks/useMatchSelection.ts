import { router } from 'expo-router';
import type { CrewSheetParams } from '@/features/crew/hooks/useCrewSheet';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { useSelection, type Selection } from '@/shared/components/layout/useSelection';

interface MatchSelection extends Selection {
  /** Selects a match, and opens one of its Crew builder's sheets. */
  openMatchSheet: (matchId: string, params: CrewSheetParams) => void;
}

export function useMatchSelection(): MatchSelection {
  const isWideScreen = useIsWideScreen();
  const selection = useSelection((id) => `/matches/${id}`);

  function openMatchSheet(matchId: string, params: CrewSheetParams): void {
    if (isWideScreen) router.setParams({ selected: matchId, ...params });
    else router.push({ pathname: '/matches/[id]', params: { id: matchId, ...params } });
  }
  return { ...selection, openMatchSheet };
}
