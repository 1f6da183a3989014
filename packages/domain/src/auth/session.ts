import { DAY_MS, getDurationMs, HOUR_MS, type Timestamp } from '../common/time';
import type { SessionRecord } from './types';

export const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;

/** `lastUsedAt` has this resolution, so that a read request rarely causes a write. */
const LAST_USED_RESOLUTION_MS = HOUR_MS;

type SessionUsage = Pick<SessionRecord, 'lastUsedAt'>;

export function isSessionExpired(session: SessionUsage, now: Timestamp): boolean {
  return getDurationMs(session.lastUsedAt, now) >= SESSION_IDLE_TIMEOUT_MS;
}

export function isLastUseOutdated(session: SessionUsage, now: Timestamp): boolean {
  return getDurationMs(session.lastUsedAt, now) >= LAST_USED_RESOLUTION_MS;
}
