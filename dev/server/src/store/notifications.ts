import type { NotificationRecord } from '@centrespot/domain/notifications/types';
import type {
  NotificationFilter,
  NotificationRepository,
} from '@centrespot/server/store/notifications';
import { minBy, sortBy } from 'es-toolkit/array';
import { isAtMost, isEqualTo, isLessThan, isOneOf } from './conditions';
import type { MemoryDatabase } from './memory-database';
import { getId } from './tables';

const SEQUENCE_ORDER = { getSortKey: ({ sequence }: NotificationRecord): number => sequence };

function matchesFilter(record: NotificationRecord, filter: NotificationFilter): boolean {
  return (
    isOneOf(record.id, filter.ids) &&
    isOneOf(record.userId, filter.userIds) &&
    isOneOf(record.assignmentId, filter.assignmentIds) &&
    isEqualTo(record.deliveredAt !== null, filter.isDelivered) &&
    isAtMost(record.sequence, filter.sequenceUntil) &&
    isEqualTo(record.mailStatus, filter.mailStatus) &&
    isLessThan(record.retainUntil, filter.retainUntilBefore)
  );
}

function findOldestRecord(records: NotificationRecord[]): NotificationRecord | undefined {
  return minBy(records, ({ createdAt }) => Date.parse(createdAt));
}

export function createNotificationRepository(database: MemoryDatabase): NotificationRepository {
  const notifications = database.createTable<NotificationRecord>(getId);
  return {
    list: async (filter) =>
      notifications.select((record) => matchesFilter(record, filter), SEQUENCE_ORDER),

    listAfter: async (cursors) =>
      notifications.select(
        (record) =>
          cursors.some(
            ({ userId, sequence }) => record.userId === userId && record.sequence > sequence,
          ),
        SEQUENCE_ORDER,
      ),

    async claimDueMail({ now, leaseUntil, kindOrder, limit }) {
      const queuedRecords = notifications.select(({ mailStatus }) => mailStatus === 'queued');
      const dueRecords = sortBy(
        queuedRecords.filter(({ mailDueAt }) => mailDueAt <= now),
        [({ kind }) => kindOrder.indexOf(kind), 'mailDueAt'],
      );
      const userIds = dueRecords.slice(0, limit).map(({ userId }) => userId);
      const claimedRecords = queuedRecords
        .filter(({ userId }) => userIds.includes(userId))
        .filter(({ mailDueAt, mailAttemptCount }) => mailDueAt <= now || mailAttemptCount === 0)
        .map((record) => ({
          ...record,
          mailDueAt: leaseUntil,
          mailAttemptCount: record.mailAttemptCount + 1,
        }));
      notifications.save(claimedRecords);
      return claimedRecords;
    },

    async listUnresolvedFailures() {
      const hasLaterSentRecord = (failure: NotificationRecord): boolean =>
        notifications.select(
          ({ userId, sequence, mailStatus }) =>
            userId === failure.userId && sequence > failure.sequence && mailStatus === 'sent',
        ).length > 0;
      return notifications.select(
        (record) => record.mailStatus === 'failed' && !hasLaterSentRecord(record),
        SEQUENCE_ORDER,
      );
    },

    async summarizeMailQueue() {
      const queuedRecords = notifications.select(({ mailStatus }) => mailStatus === 'queued');
      const delayedRecords = queuedRecords.filter(({ mailError }) => mailError !== null);
      const oldestDelayedRecord = findOldestRecord(delayedRecords);
      return {
        queuedCount: queuedRecords.length,
        oldestQueuedAt: findOldestRecord(queuedRecords)?.createdAt ?? null,
        delayedCount: delayedRecords.length,
        oldestDelayedAt: oldestDelayedRecord?.createdAt ?? null,
        delayError: oldestDelayedRecord?.mailError ?? null,
        failedCount: notifications.select(({ mailStatus }) => mailStatus === 'failed').length,
      };
    },

    insert: async (records) => notifications.save(records),

    async update(filter, patch) {
      const records = notifications.select((record) => matchesFilter(record, filter));
      notifications.save(records.map((record) => ({ ...record, ...patch })));
      return records.length;
    },

    async delete(filter) {
      notifications.delete((record) => matchesFilter(record, filter));
    },
  };
}
