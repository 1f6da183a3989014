import { ACTIVE_STATUSES, type AssignmentRecord } from '@centrespot/domain/assignments/types';
import { addDuration, type Timestamp } from '@centrespot/domain/common/time';
import { buildNotificationMail } from '@centrespot/domain/mail/notification-mail';
import { getRetryTime, MAIL_LEASE_MS } from '@centrespot/domain/mail/retry';
import { KINDS_BY_MAIL_PRIORITY, selectMailedNotices } from '@centrespot/domain/mail/selection';
import type { NotificationRecord } from '@centrespot/domain/notifications/types';
import type { UserRecord } from '@centrespot/domain/users/types';
import { difference, uniq } from 'es-toolkit/array';
import { renderMail } from '../../mail/render-mail';
import { observeDeliveryLag } from '../../metrics/instruments';
import type { Services } from '../../services';
import type { Repositories } from '../../store/store';
import {
  resolveNotifications,
  type ResolvedNotification,
} from '../notifications/resolve-notifications';
import { attemptDelivery, type DeliveryResult } from './attempt-delivery';

/** Small, because a new offer or code waits for the batch in progress. */
const RECIPIENTS_PER_BATCH = 6;

function getResultPatch(
  result: DeliveryResult,
  records: readonly NotificationRecord[],
  { startedAt, now }: { startedAt: Timestamp; now: Timestamp },
): Partial<NotificationRecord> {
  if (result.outcome === 'sent') return { mailStatus: 'sent', mailedAt: now, mailError: null };
  const { outcome, mailError } = result;
  const attemptCount = Math.min(...records.map(({ mailAttemptCount }) => mailAttemptCount));
  const mailDueAt = outcome === 'deferred' ? getRetryTime(attemptCount, startedAt) : null;
  return mailDueAt === null ? { mailStatus: 'failed', mailError } : { mailDueAt, mailError };
}

/** Staff see receipts of assignments, refusals, and the start and end of a delay. */
function isVisibleToStaff(record: NotificationRecord, patch: Partial<NotificationRecord>): boolean {
  const wasDelayed = record.mailError !== null;
  if (patch.mailStatus === undefined) return !wasDelayed;
  return record.assignmentId !== null || patch.mailStatus === 'failed' || wasDelayed;
}

async function saveMailState(
  { store }: Services,
  records: readonly NotificationRecord[],
  patch: Partial<NotificationRecord>,
): Promise<void> {
  if (records.length === 0) return;
  await store.notifications.update(
    { ids: records.map(({ id }) => id), mailStatus: 'queued' },
    patch,
  );
  if (records.some((record) => isVisibleToStaff(record, patch))) {
    await store.publish([{ type: 'staff_data_changed', topic: 'matches' }]);
  }
}

async function listActiveSlots(
  store: Repositories,
  notifications: readonly ResolvedNotification<NotificationRecord>[],
): Promise<AssignmentRecord[]> {
  const matchIds = notifications.flatMap((notification) =>
    'assignment' in notification ? notification.assignment.matchId : [],
  );
  return matchIds.length === 0
    ? []
    : store.assignments.list({ matchIds, statuses: ACTIVE_STATUSES });
}

async function mailRecipient(
  services: Services,
  user: UserRecord,
  claimedRecords: readonly NotificationRecord[],
  notifications: readonly ResolvedNotification<NotificationRecord>[],
): Promise<void> {
  const { store, settings, clock } = services;
  const notices = selectMailedNotices(
    notifications,
    user,
    await listActiveSlots(store, notifications),
  );
  const records = notices.map(({ record }) => record);
  await saveMailState(services, difference(claimedRecords, records), {
    mailStatus: 'skipped',
    mailError: null,
  });
  if (notices.length === 0) return;

  const content = buildNotificationMail(notices, user, settings);
  const startedAt = clock.getNow();
  const result = await attemptDelivery(
    services,
    renderMail(user.email, content, settings.association),
    (mailDueAt) => store.notifications.update({ ids: records.map(({ id }) => id) }, { mailDueAt }),
  );
  const now = clock.getNow();
  await saveMailState(services, records, getResultPatch(result, records, { startedAt, now }));
  if (result.outcome === 'sent') observeDeliveryLag('mail', records, now);
}

/**
 * Sends one mail to each of the most urgent recipients. No transaction is open while SMTP runs:
 * claimed records hold a lease, so those of a killed process fall due again by themselves.
 */
export async function sendDueNotificationMail(services: Services): Promise<boolean> {
  const { store, clock } = services;
  const now = clock.getNow();
  const records = await store.runTransaction(({ notifications }) =>
    notifications.claimDueMail({
      now,
      leaseUntil: addDuration(now, MAIL_LEASE_MS),
      kindOrder: KINDS_BY_MAIL_PRIORITY,
      limit: RECIPIENTS_PER_BATCH,
    }),
  );
  if (records.length === 0) return false;

  const [users, notifications] = await Promise.all([
    store.users.list({ ids: uniq(records.map(({ userId }) => userId)) }),
    resolveNotifications({ store, now }, records),
  ]);
  await Promise.all(
    users.map((user) =>
      mailRecipient(
        services,
        user,
        records.filter(({ userId }) => userId === user.id),
        notifications.filter(({ record }) => record.userId === user.id),
      ),
    ),
  );
  return true;
}
