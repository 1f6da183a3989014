import { createFieldError } from '../common/errors';
import {
  addDuration,
  getDurationMs,
  getEarlierTimestamp,
  HOUR_MS,
  MINUTE_MS,
  type Timestamp,
} from '../common/time';
import type { AssignmentRecord } from './types';

const RESPONSE_WINDOW_MS = 48 * HOUR_MS;
const KICKOFF_MARGIN_MS = 6 * HOUR_MS;
const MIN_RESPONSE_WINDOW_MS = 30 * MINUTE_MS;
const LATE_RESPONSE_WINDOW_MS = HOUR_MS;
export const URGENT_WINDOW_MS = 6 * HOUR_MS;

/**
 * Returns the earlier of 48 h after `sentAt` and 6 h before `kickoffAt`. If that is less than
 * 30 minutes after `now`, returns the earlier of 1 h after `now` and halfway to `kickoffAt`.
 */
export function getDefaultDeadline(
  sentAt: Timestamp,
  kickoffAt: Timestamp,
  now: Timestamp,
): Timestamp {
  const deadline = getEarlierTimestamp(
    addDuration(sentAt, RESPONSE_WINDOW_MS),
    addDuration(kickoffAt, -KICKOFF_MARGIN_MS),
  );
  if (getDurationMs(now, deadline) >= MIN_RESPONSE_WINDOW_MS) return deadline;
  const halfwayMs = Math.ceil(getDurationMs(now, kickoffAt) / 2);
  return addDuration(now, Math.min(LATE_RESPONSE_WINDOW_MS, halfwayMs));
}

export function assertManualDeadline(
  respondBy: Timestamp,
  kickoffAt: Timestamp,
  now: Timestamp,
): void {
  if (respondBy <= now) throw createFieldError('respondBy', 'deadlineInPast');
  if (respondBy > kickoffAt) throw createFieldError('respondBy', 'deadlineAfterKickoff');
}

/** Returns the deadline of a pending offer whose match moves to `kickoffAt`. It is after `now`. */
export function getRescheduledDeadline(
  offer: Pick<AssignmentRecord, 'createdAt' | 'respondBy' | 'hasManualDeadline'>,
  kickoffAt: Timestamp,
  now: Timestamp,
): Timestamp {
  return offer.hasManualDeadline
    ? getEarlierTimestamp(offer.respondBy, kickoffAt)
    : getDefaultDeadline(offer.createdAt, kickoffAt, now);
}

/** Returns the instant at which a quarter of the time from `now` to `respondBy` remains. */
export function getNudgeTime(respondBy: Timestamp, now: Timestamp): Timestamp {
  return addDuration(respondBy, -Math.ceil(getDurationMs(now, respondBy) / 4));
}

export function isDeadlineUrgent(respondBy: Timestamp, now: Timestamp): boolean {
  return getDurationMs(now, respondBy) <= URGENT_WINDOW_MS;
}
