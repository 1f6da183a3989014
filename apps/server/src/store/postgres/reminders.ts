import { sql, type SqlBool } from 'kysely';
import type { ReminderRepository } from '../reminders';
import type { Database } from './database';
import { matchAll, matchAny } from './sql-helpers';
import { writeRows } from './write-rows';

export function createReminderRepository(database: Database): ReminderRepository {
  return {
    list: ({ refereeIds, dueAt, limit }) =>
      database
        .selectFrom('reminders')
        .selectAll()
        .where(
          matchAll([
            matchAny('refereeId', refereeIds),
            dueAt === undefined ? undefined : sql<SqlBool>`not sent and "sendAt" <= ${dueAt}`,
          ]),
        )
        .orderBy('sendAt')
        .orderBy('assignmentId')
        .limit(limit ?? null)
        .execute(),

    save: (reminders) => writeRows(database, 'reminders', reminders, ['assignmentId', 'leadHours']),

    async deleteByAssignment(assignmentIds) {
      if (assignmentIds.length === 0) return;
      await sql`delete from reminders where ${matchAny('assignmentId', assignmentIds)}`.execute(
        database,
      );
    },
  };
}
