import { getRequired } from '@centrespot/domain/common/lookup';
import type { Repositories } from '@centrespot/server/store/store';
import type { SyncRepository } from '@centrespot/server/store/sync';
import { isGreaterThan } from './conditions';
import { getId } from './tables';

export function createSyncRepository({
  assignments,
  alerts,
  reminders,
}: Pick<Repositories, 'assignments' | 'alerts' | 'reminders'>): SyncRepository {
  return {
    async read({ userId, syncVersionAfter, kickoffFrom, includesReminders }, now) {
      const isChanged = ({ syncVersion }: { syncVersion: number }): boolean =>
        isGreaterThan(syncVersion, syncVersionAfter);

      const assignmentRecords = await assignments.list({ refereeIds: [userId], kickoffFrom });
      const assignmentIds = assignmentRecords.filter(isChanged).map(getId);
      const recipients = (await alerts.listRecipients({ userId })).filter(isChanged);
      const recipientByAlertId = new Map(recipients.map((record) => [record.alertId, record]));
      const alertRecords = await alerts.list({ ids: [...recipientByAlertId.keys()] });
      const reminderRecords = includesReminders
        ? await reminders.list({ refereeIds: [userId] })
        : [];
      return {
        assignments: await assignments.listWithMatches({ ids: assignmentIds }, now),
        alerts: alertRecords.map((alert) => ({
          ...alert,
          readAt: getRequired(recipientByAlertId, alert.id).readAt,
        })),
        reminders: reminderRecords.map(({ refereeId, ...reminder }) => reminder),
      };
    },
  };
}
