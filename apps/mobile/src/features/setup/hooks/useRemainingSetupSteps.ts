import { SETUP_STEPS, type SetupStep } from '../setup-steps';
import { useSetupLists } from './useSetupLists';

const TEAMS_PER_MATCH = 2;

/** Returns the steps that are still to do, in order. It is empty until every list has loaded. */
export function useRemainingSetupSteps(): SetupStep[] {
  const lists = useSetupLists();
  if (Object.values(lists).includes(undefined)) return [];
  return SETUP_STEPS.filter(
    (step) => (lists[step]?.length ?? 0) < (step === 'teams' ? TEAMS_PER_MATCH : 1),
  );
}
