import type { CrewRole } from '@centrespot/domain/assignments/types';
import { router, useLocalSearchParams } from 'expo-router';

export type CrewSheetParams = { sheet: 'picker' | 'receipts' | 'date'; role?: CrewRole };

interface CrewSheet extends Partial<CrewSheetParams> {
  openSheet: (params: CrewSheetParams) => void;
  closeSheet: () => void;
}

/** Keeps the open sheet in the route's parameters, so that an attention item can link to it. */
export function useCrewSheet(): CrewSheet {
  const { sheet, role } = useLocalSearchParams<Partial<CrewSheetParams>>();
  return {
    sheet,
    role,
    openSheet: (params) => router.setParams(params),
    closeSheet: () => router.setParams({ sheet: undefined, role: undefined }),
  };
}
