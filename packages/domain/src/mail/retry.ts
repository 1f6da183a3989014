import { addDuration, MINUTE_MS, SECOND_MS, type Timestamp } from '../common/time';

/** A claimed mail falls due again after this, unless its process is alive and renews the lease. */
export const MAIL_LEASE_MS = 30 * SECOND_MS;

const FIRST_RETRY_DELAY_MS = 4 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
/** About three days at `MAX_RETRY_DELAY_MS`, which outlasts an outage over a weekend. */
const MAX_ATTEMPTS = 3 * 24 * 60;

/**
 * Returns when to try again after `attemptCount` failures, or null to give up. The delay runs from
 * `startedAt`, the start of the last attempt, so that the time spent on a timeout is part of it.
 */
export function getRetryTime(attemptCount: number, startedAt: Timestamp): Timestamp | null {
  if (attemptCount >= MAX_ATTEMPTS) return null;
  const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1);
  return addDuration(startedAt, Math.min(delayMs, MAX_RETRY_DELAY_MS));
}
