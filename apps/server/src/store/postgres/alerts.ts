import type { Alert } from '@centrespot/domain/alerts/types';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { AlertFilter, AlertRepository } from '../alerts';
import type { Database, Tables } from './database';
import { compareColumn, matchAll, matchAny, matchRowsAfter } from './sql-helpers';
import { writeRows } from './write-rows';

const COUNT_COLUMNS = [
  sql<number>`(select count(*)::int from alert_recipients where "alertId" = alerts.id)`.as(
    'recipientCount',
  ),
  sql<number>`(select count("readAt")::int from alert_recipients where "alertId" = alerts.id)`.as(
    'readCount',
  ),
];

function buildListQuery(
  database: Database,
  filter: AlertFilter,
): SelectQueryBuilder<Tables, 'alerts', Alert> {
  return database
    .selectFrom('alerts')
    .selectAll()
    .where(
      matchAll([
        matchAny('id', filter.ids),
        matchRowsAfter('alerts', 'sentAt', 'desc', filter.afterId),
      ]),
    )
    .orderBy('sentAt', 'desc')
    .orderBy('id', 'desc')
    .limit(filter.limit ?? null);
}

export function createAlertRepository(database: Database): AlertRepository {
  return {
    list: (filter) => buildListQuery(database, filter).execute(),

    listWithCounts: (filter) => buildListQuery(database, filter).select(COUNT_COLUMNS).execute(),

    insert: (alert) => writeRows(database, 'alerts', [alert]),

    listRecipients: (filter) =>
      database
        .selectFrom('alert_recipients')
        .selectAll()
        .where(
          matchAll([
            matchAny('alertId', filter.alertIds),
            compareColumn('userId', '=', filter.userId),
          ]),
        )
        .execute(),

    saveRecipients: (recipients) =>
      writeRows(database, 'alert_recipients', recipients, ['alertId', 'userId']),
  };
}
