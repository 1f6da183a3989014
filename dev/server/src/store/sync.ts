import { getRequired } from '@centrespot/domain/common/lookup';
import type { Timestamp } from '@centrespot/domain/common/time';
import type { Repositories } from '@centrespot/server/store/store';
import type { DeltaRequest, SyncRepository, SyncRows } from '@centrespot/server/store/sync';
import type { MemoryHistoryCacheRepository } from './history-caches';
import { getId } from './tables';

export function createSyncRepository(
  { assignments, alerts, reminders }: Pick<Repositories, 'assignments' | 'alerts' | 'reminders'>,
  historyCaches: MemoryHistoryCacheRepository,
): SyncRepository {
  async function readRows(
    { userId, syncVersionAfter, includesReminders, now }: DeltaRequest,
    kickoffFrom?: Timestamp,
  ): Promise<SyncRows> {
    const refereeIds = [userId];
    const isChanged = (record: { syncVersion: number }): boolean =>
      record.syncVersion > syncVersionAfter;

    const assignmentRecords = await assignments.list({ refereeIds, kickoffFrom });
    const assignmentIds = assignmentRecords.filter(isChanged).map(getId);
    const recipients = (await alerts.listRecipients({ userId })).filter(isChanged);
    const recipientByAlertId = new Map(recipients.map((record) => [record.alertId, record]));
    const alertRecords = await alerts.list({ ids: [...recipientByAlertId.keys()] });
    const reminderRecords = includesReminders ? await reminders.list({ refereeIds }) : [];
    return {
      assignments: await assignments.listWithMatches({ ids: assignmentIds }, now),
      alerts: alertRecords.map((alert) => ({
        ...alert,
        readAt: getRequired(recipientByAlertId, alert.id).readAt,
      })),
      reminders: reminderRecords.map(({ refereeId, ...reminder }) => reminder),
    };
  }

  return {
    readDelta: (request) => readRows(request),

    async readComplete(userId, serverVersion, now) {
      const cache = historyCaches.findFresh(userId, serverVersion);
      const request = { userId, syncVersionAfter: -1, includesReminders: true, now };
      const rows = await readRows(request, cache?.kickoffBefore);
      return { ...rows, compressedHistory: cache?.compressedItems ?? null };
    },
  };
}
