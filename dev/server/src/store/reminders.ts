import { getReminderId } from '@centrespot/domain/reminders/schedule';
import type { ReminderRecord } from '@centrespot/domain/reminders/types';
import type { ReminderRepository } from '@centrespot/server/store/reminders';
import { isOneOf } from './conditions';
import type { MemoryDatabase } from './memory-database';

export function createReminderRepository(database: MemoryDatabase): ReminderRepository {
  const reminders = database.createTable<ReminderRecord>(getReminderId);
  return {
    list: async ({ refereeIds, dueAt, limit }) =>
      reminders.select(
        ({ refereeId, sent, sendAt }) =>
          isOneOf(refereeId, refereeIds) && (dueAt === undefined || (!sent && sendAt <= dueAt)),
        { limit, getSortKey: ({ sendAt }) => sendAt },
      ),

    save: async (records) => reminders.save(records),

    async deleteByAssignment(assignmentIds) {
      reminders.delete(({ assignmentId }) => assignmentIds.includes(assignmentId));
    },
  };
}
