import { MINUTE_MS, SECOND_MS } from '@centrespot/domain/common/time';
import { sendDueCodeMail } from '../features/auth/code-mail';
import { applyDueTransitions } from '../features/crew/due-transitions';
import { sendDueNotificationMail } from '../features/mail/notification-mail';
import { sendDueReminders } from '../features/reminders/send-due-reminders';
import { buildMissingHistoryCaches } from '../features/sync/history-cache';
import { pruneExpiredRecords } from './prune';
import type { Job } from './scheduler';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

export const JOBS: readonly Job[] = [
  {
    name: 'code-mail',
    intervalMs: POLL_INTERVAL_MS,
    wakeEvent: 'code_requested',
    runBatch: sendDueCodeMail,
  },
  { name: 'transitions', intervalMs: POLL_INTERVAL_MS, runBatch: applyDueTransitions },
  { name: 'reminders', intervalMs: POLL_INTERVAL_MS, runBatch: sendDueReminders },
  { name: 'notification-mail', intervalMs: SECOND_MS, runBatch: sendDueNotificationMail },
  { name: 'prune', intervalMs: 10 * MINUTE_MS, runBatch: pruneExpiredRecords },
  { name: 'history-caches', intervalMs: MINUTE_MS, runBatch: buildMissingHistoryCaches },
];
