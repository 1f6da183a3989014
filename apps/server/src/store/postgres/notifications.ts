import type { NotificationRecord } from '@centrespot/domain/notifications/types';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { NotificationFilter, NotificationRepository } from '../notifications';
import type { Database } from './database';
import { compareColumn, matchAll, matchAny, writeRows } from './sql-helpers';

function buildCondition(filter: NotificationFilter): Expression<SqlBool> {
  return matchAll([
    matchAny('id', filter.ids),
    matchAny('userId', filter.userIds),
    matchAny('assignmentId', filter.assignmentIds),
    filter.isDelivered === undefined
      ? undefined
      : sql<SqlBool>`("deliveredAt" is not null) = ${filter.isDelivered}`,
    compareColumn('sequence', '<=', filter.sequenceUntil),
    compareColumn('mailStatus', '=', filter.mailStatus),
    compareColumn('retainUntil', '<', filter.retainUntilBefore),
  ]);
}

export function createNotificationRepository(database: Database): NotificationRepository {
  return {
    list: (filter) =>
      database
        .selectFrom('notifications')
        .selectAll()
        .where(buildCondition(filter))
        .orderBy('sequence')
        .execute(),

    async listAfter(cursors) {
      const userIds = cursors.map(({ userId }) => userId);
      const sequences = cursors.map(({ sequence }) => sequence);
      const { rows } = await sql<NotificationRecord>`
        select notifications.*
        from unnest(${userIds}::uuid[], ${sequences}::int[]) as cursors ("userId", sequence)
        join notifications on notifications."userId" = cursors."userId"
          and notifications.sequence > cursors.sequence
        order by notifications.sequence`.execute(database);
      return rows;
    },

    insert: (notifications) => writeRows(database, 'notifications', notifications),

    async update(filter, patch) {
      const result = await database
        .updateTable('notifications')
        .set(patch)
        .where(buildCondition(filter))
        .executeTakeFirst();
      return Number(result.numUpdatedRows);
    },

    async delete(filter) {
      await database.deleteFrom('notifications').where(buildCondition(filter)).execute();
    },
  };
}
