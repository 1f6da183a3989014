import { getLocalDate } from '../availability/local-date';
import type { DraftKey } from '../board/types';
import { requireFirst } from '../common/errors';
import {
  addDuration,
  DAY_MS,
  getDurationMs,
  getEarlierTimestamp,
  getLaterTimestamp,
} from '../common/time';
import { areClashing } from '../eligibility/clash';
import type { Schedules } from '../eligibility/schedules';
import { addDraftsToFixtures, addDraftsToRoster } from '../fairness/season';
import { BOOKING_MARGIN_MS } from './exclusion';
import type { ProposalInput, ProposalMatch } from './input';

/** Longer than Friday to Monday, and shorter than Friday evening to the next Friday noon. */
const MIN_STAGE_DURATION_MS = 5 * DAY_MS;
const MIN_STAGE_MATCH_COUNT = 20;
const MAX_STAGE_MATCH_COUNT = 500;

/** Splits `matches` at each midnight that no clash spans, so that no hard rule links two parts. */
function splitIntoDays({ matches, timeZone }: ProposalInput): ProposalMatch[][] {
  const areLinked = (first: ProposalMatch, second: ProposalMatch): boolean =>
    areClashing(first.kickoffAt, second.kickoffAt) ||
    getLocalDate(first.kickoffAt, timeZone) === getLocalDate(second.kickoffAt, timeZone);
  const days: ProposalMatch[][] = [];
  for (const match of matches) {
    const day = days.at(-1);
    const previousMatch = day?.at(-1);
    if (day && previousMatch && areLinked(previousMatch, match)) day.push(match);
    else days.push([match]);
  }
  return days;
}

function canExtendStage(stage: readonly ProposalMatch[], day: readonly ProposalMatch[]): boolean {
  if (stage.length + day.length > MAX_STAGE_MATCH_COUNT) return false;
  const durationMs = getDurationMs(requireFirst(stage).kickoffAt, requireFirst(day).kickoffAt);
  return stage.length < MIN_STAGE_MATCH_COUNT || durationMs < MIN_STAGE_DURATION_MS;
}

/**
 * Splits a long or busy period into stages of whole days, to be solved one after another, so that
 * the time taken is proportional to its length. Together they still fill as many slots as possible.
 */
export function splitIntoStages(input: ProposalInput): ProposalMatch[][] {
  const stages: ProposalMatch[][] = [];
  for (const day of splitIntoDays(input)) {
    const stage = stages.at(-1);
    if (stage && canExtendStage(stage, day)) stage.push(...day);
    else stages.push(day);
  }
  return stages;
}

/** Drops the bookings that cannot affect `matches`, because each slot is checked against each one. */
function narrowSchedules(schedules: Schedules, matches: readonly ProposalMatch[]): Schedules {
  const kickoffs = matches.map(({ kickoffAt }) => kickoffAt);
  const from = addDuration(kickoffs.reduce(getEarlierTimestamp), -BOOKING_MARGIN_MS);
  const until = addDuration(kickoffs.reduce(getLaterTimestamp), BOOKING_MARGIN_MS);
  return new Map(
    [...schedules].map(([refereeId, { bookings, blocks }]) => [
      refereeId,
      {
        bookings: bookings.filter(({ kickoffAt }) => kickoffAt >= from && kickoffAt <= until),
        blocks,
      },
    ]),
  );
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
    schedules: narrowSchedules(input.schedules, matches),
    roster: addDraftsToRoster(input.roster, earlierPicks),
    fixtures: addDraftsToFixtures(input.fixtures, earlierPicks),
  };
}
