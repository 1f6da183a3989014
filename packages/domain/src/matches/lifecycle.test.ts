import { expect, test } from 'vitest';
import { buildTestMatch, KICKOFF } from '../../test/builders';
import { addDuration, DAY_MS, HOUR_MS } from '../common/time';
import { canCorrectCrew, canEditMatch, canOfferMatch, getMatchStatus } from './lifecycle';

const match = buildTestMatch();
const COMPLETION_TIME = addDuration(KICKOFF, 3 * HOUR_MS);

test('a match completes exactly 3 h after kick-off', () => {
  expect(getMatchStatus(match, addDuration(COMPLETION_TIME, -1))).toBe('scheduled');
  expect(getMatchStatus(match, COMPLETION_TIME)).toBe('completed');
});

test.for(['cancelled', 'postponed'] as const)('a %s match never completes', (status) => {
  expect(getMatchStatus({ ...match, status }, addDuration(KICKOFF, DAY_MS))).toBe(status);
});

test('offers end at kick-off', () => {
  expect(canOfferMatch(match, addDuration(KICKOFF, -1))).toBe(true);
  expect(canOfferMatch(match, KICKOFF)).toBe(false);
});

test('corrections start at kick-off', () => {
  expect(canCorrectCrew(match, addDuration(KICKOFF, -1))).toBe(false);
  expect(canCorrectCrew(match, KICKOFF)).toBe(true);
});

test('edits end at completion', () => {
  expect(canEditMatch(match, addDuration(COMPLETION_TIME, -1))).toBe(true);
  expect(canEditMatch(match, COMPLETION_TIME)).toBe(false);
});
