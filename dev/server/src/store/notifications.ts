import type { NotificationRecord } from '@centrespot/domain/notifications/types';
import type {
  NotificationFilter,
  NotificationRepository,
} from '@centrespot/server/store/notifications';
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
