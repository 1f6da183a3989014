import { expect, test } from 'vitest';
import { createTestId, NOW } from '../../test/builders';
import { catchRefusal } from '../../test/refusal';
import { addDuration, HOUR_MS, MINUTE_MS } from '../common/time';
import { isCodeUsable, recordCodeAttempt, recordCodeRequest } from './one-time-code';

const subject = { email: 'robin@example.org', userId: createTestId(), purpose: 'sign_in' } as const;

function buildRecord({ requestCount = 1, failureCount = 0 } = {}) {
  let record = recordCodeRequest(undefined, subject, NOW);
  for (let count = 1; count < requestCount; count++)
    record = recordCodeRequest(record, subject, NOW);
  for (let count = 0; count < failureCount; count++) record = recordCodeAttempt(record, NOW);
  return record;
}

test('a code expires after exactly 10 minutes', () => {
  expect(isCodeUsable(buildRecord(), addDuration(NOW, 10 * MINUTE_MS - 1))).toBe(true);
  expect(isCodeUsable(buildRecord(), addDuration(NOW, 10 * MINUTE_MS))).toBe(false);
});

test('a code allows a fifth attempt and no sixth', () => {
  expect(isCodeUsable(buildRecord({ failureCount: 4 }), NOW)).toBe(true);
  expect(isCodeUsable(buildRecord({ failureCount: 5 }), NOW)).toBe(false);
});

test('a new code keeps the failures of the previous one', () => {
  const record = recordCodeRequest(buildRecord({ failureCount: 5 }), subject, NOW);

  expect(record.failureTimes).toHaveLength(5);
});

test('the eleventh request is refused until the first leaves the window', () => {
  const record = buildRecord({ requestCount: 10 });
  const now = addDuration(NOW, 45 * MINUTE_MS);

  expect(catchRefusal(() => recordCodeRequest(record, subject, now))).toEqual({
    code: 'rate_limited',
    retryAfterMs: 15 * MINUTE_MS,
  });
});

test('an attempt after ten failures is refused', () => {
  const record = buildRecord({ failureCount: 10 });
  const now = addDuration(NOW, HOUR_MS - 1);

  expect(catchRefusal(() => recordCodeAttempt(record, now)).code).toBe('rate_limited');
});

test('both limits end after exactly an hour', () => {
  const record = buildRecord({ requestCount: 10, failureCount: 10 });
  const now = addDuration(NOW, HOUR_MS);

  expect(recordCodeRequest(record, subject, now)).toMatchObject({
    requestTimes: [now],
    failureTimes: [],
  });
});
