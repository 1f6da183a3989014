import type { Timestamp } from '@centrespot/domain/common/time';
import type { Notification, NotificationRecord } from '@centrespot/domain/notifications/types';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { NotificationFilter, NotificationRepository } from '../notifications';
import { acquireAdvisoryLock } from './advisory-lock';
import type { Database } from './database';
import { compareColumn, hideFromPlanner, matchAll, matchAny } from './sql-helpers';
import { writeRows } from './write-rows';

function buildCondition(filter: NotificationFilter): Expression<SqlBool> {
  // By the statistics, the queue is empty, and scanning it looks cheaper than looking up `ids`.
  const mailStatus =
    filter.ids && filter.mailStatus
      ? hideFromPlanner(filter.mailStatus, 'text')
      : filter.mailStatus;
  return matchAll([
    matchAny('id', filter.ids),
    matchAny('userId', filter.userIds),
    matchAny('assignmentId', filter.assignmentIds),
    filter.isDelivered === undefined
      ? undefined
      : sql<SqlBool>`("deliveredAt" is not null) = ${filter.isDelivered}`,
    compareColumn('sequence', '<=', filter.sequenceUntil),
    compareColumn('mailStatus', '=', mailStatus),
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
      const { rows } = await sql<Notification>`
        select id, kind, cursors."userId", "assignmentId", "alertId", "leadHours",
          notifications.sequence, "createdAt"
        from unnest(${userIds}::uuid[], ${sequences}::int[]) as cursors ("userId", sequence)
        join notifications on notifications."userId" = cursors."userId"
          and notifications.sequence > cursors.sequence
        order by notifications.sequence`.execute(database);
      return rows;
    },

    async claimDueMail({ now, leaseUntil, kindOrder, limit }) {
      // With row locks alone, two processes could each claim a part of one user's records.
      await acquireAdvisoryLock(database, 'mail-claim');
      const { rows } = await sql<NotificationRecord>`
        update notifications
        set "mailDueAt" = ${leaseUntil}, "mailAttemptCount" = "mailAttemptCount" + 1
        where id = any(array(
          select id from notifications
          where "mailStatus" = 'queued' and ("mailDueAt" <= ${now} or "mailAttemptCount" = 0)
            and "userId" = any(array(
              select due."userId"
              from unnest(${kindOrder}::text[]) with ordinality as kinds (kind, priority),
                lateral (
                  select "userId", "mailDueAt" from notifications
                  where "mailStatus" = 'queued' and kind = kinds.kind and "mailDueAt" <= ${now}
                  order by "mailDueAt" limit ${limit}) as due
              order by kinds.priority, due."mailDueAt" limit ${limit}))
          for no key update skip locked))
        returning *`.execute(database);
      return rows;
    },

    listUnresolvedFailures: () =>
      database
        .selectFrom('notifications')
        .selectAll()
        .where(
          sql<SqlBool>`"mailStatus" = 'failed' and not exists (
            select from notifications as later
            where later."userId" = notifications."userId"
              and later.sequence > notifications.sequence and later."mailStatus" = 'sent')`,
        )
        .orderBy('sequence')
        .execute(),

    summarizeMailQueue: () =>
      database
        .selectFrom('notifications')
        .select([
          sql<number>`count(*)::int`.as('queuedCount'),
          sql<Timestamp | null>`min("createdAt")`.as('oldestQueuedAt'),
          sql<number>`count("mailError")::int`.as('delayedCount'),
          sql<Timestamp | null>`min("createdAt") filter (where "mailError" is not null)`.as(
            'oldestDelayedAt',
          ),
          sql<string | null>`(array_agg("mailError" order by "createdAt")
            filter (where "mailError" is not null))[1]`.as('delayError'),
          sql<number>`(select count(*)::int from notifications where "mailStatus" = 'failed')`.as(
            'failedCount',
          ),
        ])
        .where(sql<SqlBool>`"mailStatus" = 'queued'`)
        .executeTakeFirstOrThrow(),

    insert: (notifications) => writeRows(database, 'notifications', notifications),

    async update(filter, patch) {
      // Locking in id order keeps an acknowledgement and the mail job from deadlocking.
      const lockedIds = sql`array(
        select id from notifications where ${buildCondition(filter)} order by id for no key update)`;
      const result = await database
        .updateTable('notifications')
        .set(patch)
        .where(sql<SqlBool>`id = any(${lockedIds})`)
        .executeTakeFirst();
      return Number(result.numUpdatedRows);
    },

    async delete(filter) {
      await database.deleteFrom('notifications').where(buildCondition(filter)).execute();
    },
  };
}
