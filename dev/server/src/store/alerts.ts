import type { Alert, AlertRecipientRecord, SentAlert } from '@centrespot/domain/alerts/types';
import type { AlertFilter, AlertRepository } from '@centrespot/server/store/alerts';
import { isEqualTo, isOneOf } from './conditions';
import type { MemoryDatabase } from './memory-database';
import { getId } from './tables';

export function createAlertRepository(database: MemoryDatabase): AlertRepository {
  const alerts = database.createTable<Alert>(getId);
  const recipients = database.createTable<AlertRecipientRecord>(
    ({ alertId, userId }) => `${alertId}:${userId}`,
  );

  function selectAlerts(filter: AlertFilter): Alert[] {
    return alerts.select(({ id }) => isOneOf(id, filter.ids), {
      ...filter,
      getSortKey: ({ sentAt }) => sentAt,
      order: 'desc',
    });
  }

  function toSentAlert(alert: Alert): SentAlert {
    const records = recipients.select(({ alertId }) => alertId === alert.id);
    const readCount = records.filter(({ readAt }) => readAt !== null).length;
    return { ...alert, recipientCount: records.length, readCount };
  }

  return {
    list: async (filter) => selectAlerts(filter),
    listWithCounts: async (filter) => selectAlerts(filter).map(toSentAlert),
    insert: async (alert) => alerts.save([alert]),
    listRecipients: async (filter) =>
      recipients.select(
        (record) =>
          isOneOf(record.alertId, filter.alertIds) && isEqualTo(record.userId, filter.userId),
      ),
    saveRecipients: async (records) => recipients.save(records),
  };
}
