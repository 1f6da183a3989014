import { getLocalDate } from '../availability/local-date';
import type { DraftKey } from '../board/types';
import { DAY_MS, getDurationMs } from '../common/time';
import { areClashing } from '../eligibility/clash';
import { addDraftsToFixtures, addDraftsToRoster } from '../fairness/season';
import type { ProposalInput, ProposalMatch } from './input';

/** Longer than Friday to Monday, and shorter than Friday evening to the next Friday noon. */
const MIN_STAGE_DURATION_MS = 5 * DAY_MS;
const MIN_STAGE_MATCH_COUNT = 20;

function startsNewStage(
  stage: readonly ProposalMatch[],
  { kickoffAt }: ProposalMatch,
  timeZone: string,
): boolean {
  const firstMatch = stage[0];
  const lastMatch = stage.at(-1);
  if (!firstMatch || !lastMatch || stage.length < MIN_STAGE_MATCH_COUNT) return false;
  return (
    getDurationMs(firstMatch.kickoffAt, kickoffAt) >= MIN_STAGE_DURATION_MS &&
    !areClashing(lastMatch.kickoffAt, kickoffAt) &&
    getLocalDate(lastMatch.kickoffAt, timeZone) !== getLocalDate(kickoffAt, timeZone)
  );
}

/**
 * Splits a long period into stages of about a week, to be solved one after another, so that the
 * time taken is proportional to the number of weeks. No hard rule links two stages, so together
 * they still fill as many slots as possible.
 */
export function splitIntoStages({ matches, timeZone }: ProposalInput): ProposalMatch[][] {
  const stages: ProposalMatch[][] = [];
  for (const match of matches) {
    const stage = stages.at(-1);
    if (stage && !startsNewStage(stage, match, timeZone)) stage.push(match);
    else stages.push([match]);
  }
  return stages;
}

/** Narrows `input` to `matches`, counting the picks of the earlier stages as assignments. */
export function buildStageInput(
  input: ProposalInput,
  matches: ProposalMatch[],
  earlierPicks: readonly DraftKey[],
): ProposalInput {
  return {
    ...input,
    matches,
    roster: addDraftsToRoster(input.roster, earlierPicks),
    fixtures: addDraftsToFixtures(input.fixtures, earlierPicks),
  };
}
