import { buildDemands } from '@centrespot/domain/proposals/demands';
import { explainPicks } from '@centrespot/domain/proposals/explain';
import type { ProposalInput } from '@centrespot/domain/proposals/input';
import { buildStageInput, splitIntoStages } from '@centrespot/domain/proposals/stages';
import type { ProposalSlot } from '@centrespot/domain/proposals/types';
import type { Highs } from 'highs';
import { solveDemands } from './solve-demands';

/** The solver's share of a stage's time. Building the demands takes the rest. */
const SOLVER_SHARE = 0.75;

/** Returns a slot for each open role of `input`. It blocks its thread. Progress is from 0 to 1. */
export function proposeCrews(
  highs: Highs,
  input: ProposalInput,
  reportProgress?: (progress: number) => void,
): ProposalSlot[] {
  const stages = splitIntoStages(input);
  const slots: ProposalSlot[] = [];
  for (const [stageIndex, matches] of stages.entries()) {
    const stageInput = buildStageInput(
      input,
      matches,
      slots.filter((slot) => slot.outcome === 'proposed'),
    );
    const demands = buildDemands(stageInput);
    const reportSolverProgress = (progress: number): void =>
      reportProgress?.((stageIndex + 1 - SOLVER_SHARE * (1 - progress)) / stages.length);
    reportSolverProgress(0);
    const { picks } = solveDemands(highs, demands, { reportProgress: reportSolverProgress });
    slots.push(...explainPicks(stageInput, demands, picks));
  }
  return slots;
}
