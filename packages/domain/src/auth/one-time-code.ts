import { DomainError } from '../common/errors';
import { addDuration, getDurationMs, HOUR_MS, MINUTE_MS, type Timestamp } from '../common/time';
import type { OneTimeCodeRecord } from './types';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const CODE_RATE_WINDOW_MS = HOUR_MS;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_REQUESTS_PER_WINDOW = 10;
const MAX_FAILURES_PER_WINDOW = 10;

/** Returns the `times` inside the rate window, or throws `rate_limited` if they reach `limit`. */
function enforceRateLimit(times: Timestamp[], limit: number, now: Timestamp): Timestamp[] {
  const windowStart = addDuration(now, -CODE_RATE_WINDOW_MS);
  const recentTimes = times.filter((time) => time > windowStart);
  const [oldestTime] = recentTimes;
  if (oldestTime !== undefined && recentTimes.length >= limit) {
    throw new DomainError('rate_limited', { retryAfterMs: getDurationMs(windowStart, oldestTime) });
  }
  return recentTimes;
}

/** Invalidates the previous code and queues a new one. Earlier failures keep counting. */
export function recordCodeRequest(
  previous: OneTimeCodeRecord | undefined,
  request: Pick<OneTimeCodeRecord, 'email' | 'userId' | 'purpose'>,
  now: Timestamp,
): OneTimeCodeRecord {
  const requestTimes = enforceRateLimit(previous?.requestTimes ?? [], MAX_REQUESTS_PER_WINDOW, now);
  return {
    ...request,
    codeHash: null,
    expiresAt: addDuration(now, CODE_LIFETIME_MS),
    attemptCount: 0,
    requestTimes: [...requestTimes, now],
    failureTimes: enforceRateLimit(previous?.failureTimes ?? [], MAX_FAILURES_PER_WINDOW, now),
    mailDueAt: now,
    mailAttemptCount: 0,
  };
}

export function isCodeUsable(record: OneTimeCodeRecord, now: Timestamp): boolean {
  return now < record.expiresAt && record.attemptCount < MAX_ATTEMPTS_PER_CODE;
}

/** Counts an attempt as a failure. The caller deletes the record if the code then matches. */
export function recordCodeAttempt(record: OneTimeCodeRecord, now: Timestamp): OneTimeCodeRecord {
  const failureTimes = enforceRateLimit(record.failureTimes, MAX_FAILURES_PER_WINDOW, now);
  return { ...record, attemptCount: record.attemptCount + 1, failureTimes: [...failureTimes, now] };
}
