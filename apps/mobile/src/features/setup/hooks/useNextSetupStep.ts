import type { SetupStep } from '../setup-steps';
import { useRemainingSetupSteps } from './useRemainingSetupSteps';
import { useSetupLists } from './useSetupLists';

/** Returns the step for a `NextStepBar`, unless an empty state among `displayedSteps` offers it. */
export function useNextSetupStep(displayedSteps: readonly SetupStep[]): SetupStep | undefined {
  const lists = useSetupLists();
  const [step] = useRemainingSetupSteps();
  const isOffered = step !== undefined && displayedSteps.includes(step) && !lists[step]?.length;
  return isOffered ? undefined : step;
}
