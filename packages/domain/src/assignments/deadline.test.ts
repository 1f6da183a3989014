import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { KICKOFF, NOW } from '../../test/builders';
import { catchRefusal } from '../../test/refusal';
import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from '../common/time';
import {
  assertManualDeadline,
  getDefaultDeadline,
  getNudgeTime,
  getRescheduledDeadline,
  isDeadlineUrgent,
} from './deadline';

const addToNow = (durationMs: number) => addDuration(NOW, durationMs);
const anyDurationMs = fc.oneof(
  fc.integer({ min: 1, max: 8 * HOUR_MS }),
  fc.integer({ min: 1, max: 20 * DAY_MS }),
);

describe('the default deadline', () => {
  test.for([
    ['is 48 h away for a match in a week', 7 * DAY_MS, 48 * HOUR_MS],
    ['is 48 h away for a match in 54 h', 54 * HOUR_MS, 48 * HOUR_MS],
    ['is 6 h before a kick-off just under 54 h away', 54 * HOUR_MS - 1, 48 * HOUR_MS - 1],
    ['leaves 30 minutes for a match in 6½ h', 6.5 * HOUR_MS, 30 * MINUTE_MS],
    ['leaves an hour for a match just under 6½ h away', 6.5 * HOUR_MS - 1, HOUR_MS],
    ['leaves an hour for a match in 2 h', 2 * HOUR_MS, HOUR_MS],
    ['is halfway to a kick-off in 40 minutes', 40 * MINUTE_MS, 20 * MINUTE_MS],
  ] as const)('%s', ([, kickoffOffsetMs, expectedOffsetMs]) => {
    expect(getDefaultDeadline(NOW, addToNow(kickoffOffsetMs), NOW)).toBe(
      addToNow(expectedOffsetMs),
    );
  });

  test('is always after now and at or before kick-off', () => {
    const property = fc.property(anyDurationMs, (kickoffOffsetMs) => {
      const kickoffAt = addToNow(kickoffOffsetMs);

      const deadline = getDefaultDeadline(NOW, kickoffAt, NOW);

      expect(deadline > NOW && deadline <= kickoffAt).toBe(true);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('a manual deadline', () => {
  test.for([addToNow(1), KICKOFF])('is allowed at %s', (respondBy) => {
    expect(() => assertManualDeadline(respondBy, KICKOFF, NOW)).not.toThrow();
  });

  test.for([
    { respondBy: NOW, key: 'deadlineInPast' },
    { respondBy: addDuration(KICKOFF, 1), key: 'deadlineAfterKickoff' },
  ])('is refused as $key', ({ respondBy, key }) => {
    const { fields } = catchRefusal(() => assertManualDeadline(respondBy, KICKOFF, NOW));

    expect(fields).toEqual({ respondBy: { key } });
  });
});

describe('after a new kick-off', () => {
  const offer = {
    createdAt: addToNow(-10 * HOUR_MS),
    respondBy: addToNow(5 * HOUR_MS),
    hasManualDeadline: false,
  };
  const manualOffer = { ...offer, hasManualDeadline: true };

  test('a default deadline counts from the time of sending', () => {
    expect(getRescheduledDeadline(offer, KICKOFF, NOW)).toBe(addToNow(38 * HOUR_MS));
  });

  test('a default deadline that would be past is an hour after the edit', () => {
    expect(getRescheduledDeadline(offer, addToNow(4 * HOUR_MS), NOW)).toBe(addToNow(HOUR_MS));
  });

  test('a manual deadline stays', () => {
    expect(getRescheduledDeadline(manualOffer, KICKOFF, NOW)).toBe(offer.respondBy);
  });

  test('a manual deadline is capped at kick-off', () => {
    const kickoffAt = addToNow(4 * HOUR_MS);

    expect(getRescheduledDeadline(manualOffer, kickoffAt, NOW)).toBe(kickoffAt);
  });

  test('no offer expires through the edit or outlasts the kick-off', () => {
    const anyOffer = fc.record({
      createdAt: anyDurationMs.map((ageMs) => addToNow(-ageMs)),
      respondBy: anyDurationMs.map(addToNow),
      hasManualDeadline: fc.boolean(),
    });
    const property = fc.property(anyOffer, anyDurationMs.map(addToNow), (pending, kickoffAt) => {
      const deadline = getRescheduledDeadline(pending, kickoffAt, NOW);

      expect(deadline > NOW && deadline <= kickoffAt).toBe(true);
    });
    fc.assert(property, { seed: 2 });
  });
});

test('the nudge is due when a quarter of the time remains', () => {
  expect(getNudgeTime(addToNow(48 * HOUR_MS), NOW)).toBe(addToNow(36 * HOUR_MS));
});

test('a deadline is urgent from 6 h before it', () => {
  expect(isDeadlineUrgent(addToNow(6 * HOUR_MS + 1), NOW)).toBe(false);
  expect(isDeadlineUrgent(addToNow(6 * HOUR_MS), NOW)).toBe(true);
});
