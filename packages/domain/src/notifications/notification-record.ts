import { addDuration, DAY_MS, getLaterTimestamp, SECOND_MS, type Timestamp } from '../common/time';
import type { NotificationDraft, NotificationRecord } from './types';

/** Mail waits this long, so that several notifications for one user go as one message. */
export const MAIL_BATCH_DELAY_MS = 5 * SECOND_MS;
const RETENTION_MS = 30 * DAY_MS;

export function buildNotificationRecord(
  draft: NotificationDraft,
  identity: Pick<NotificationRecord, 'id' | 'sequence'>,
  now: Timestamp,
): NotificationRecord {
  return {
    id: identity.id,
    sequence: identity.sequence,
    kind: draft.kind,
    userId: draft.userId,
    assignmentId: draft.assignmentId ?? null,
    alertId: draft.alertId ?? null,
    leadHours: draft.leadHours ?? null,
    createdAt: now,
    retainUntil: addDuration(getLaterTimestamp(draft.kickoffAt ?? now, now), RETENTION_MS),
    deliveredAt: null,
    mailStatus: 'queued',
    mailDueAt: addDuration(now, MAIL_BATCH_DELAY_MS),
    mailAttemptCount: 0,
    mailedAt: null,
    mailError: null,
  };
}
