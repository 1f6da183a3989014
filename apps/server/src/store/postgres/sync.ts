import { requireFirst } from '@centrespot/domain/common/errors';
import type { Timestamp } from '@centrespot/domain/common/time';
import DataLoader from 'dataloader';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { SyncFilter, SyncRepository, SyncRows } from '../sync';
import { selectAssignmentsWithMatches } from './assignments';
import type { Database } from './database';
import { nestRows, readJsonRows } from './json-rows';
import { selectTimestamp } from './timestamps';

/** A larger burst of requests is spread over the pool's connections. */
const MAX_BATCH_SIZE = 20;

/** A row of the table `request`, to which the subqueries below refer. */
interface SyncRequest extends SyncFilter {
  now: Timestamp;
}

const ALERT_ROWS = nestRows(
  sql.raw(`
    select id, title, body, "audienceCategory", "sentBy", ${selectTimestamp('sentAt')},
      ${selectTimestamp('readAt')}
    from alert_recipients join alerts on id = "alertId"
    where "userId" = request."userId" and "syncVersion" > coalesce("syncVersionAfter", -1)
    order by alerts."sentAt" desc, id desc`),
);

const REMINDER_ROWS = nestRows(
  sql.raw(`
    select "assignmentId", "leadHours", ${selectTimestamp('sendAt')}, sent from reminders
    where "includesReminders" and "refereeId" = request."userId"
    order by reminders."sendAt", "assignmentId"`),
);

function buildColumns(assignmentCondition: Expression<SqlBool>): RawBuilder<unknown> {
  const assignments = selectAssignmentsWithMatches(
    sql`"refereeId" = request."userId" and ${assignmentCondition}`,
    sql`request.now`,
  );
  return sql`
    ${nestRows(assignments)} as assignments, ${ALERT_ROWS} as alerts, ${REMINDER_ROWS} as reminders`;
}

// Two statements, because each condition has its own index.
const DELTA_COLUMNS = buildColumns(sql`"syncVersion" > "syncVersionAfter"`);
const COMPLETE_COLUMNS = buildColumns(sql`"kickoffAt" >= coalesce("kickoffFrom", '-infinity')`);

/** Returns one result for each of `requests`, in their order. */
function readSyncRows(
  database: Database,
  columns: RawBuilder<unknown>,
  requests: readonly SyncRequest[],
): Promise<SyncRows[]> {
  return readJsonRows(
    database,
    sql`
      select ${columns}
      from rows from (json_to_recordset(${JSON.stringify(requests)}) as (
        "userId" uuid, "syncVersionAfter" integer, "kickoffFrom" timestamptz,
        "includesReminders" boolean, now timestamptz)) with ordinality as request
      order by ordinality`,
  );
}

export function createSyncRepository(database: Database): SyncRepository {
  // One change makes many devices ask for a delta at once. Those of one tick share a query.
  const deltaLoader = new DataLoader(
    (requests: readonly SyncRequest[]) => readSyncRows(database, DELTA_COLUMNS, requests),
    { cache: false, maxBatchSize: MAX_BATCH_SIZE },
  );
  return {
    async read(filter, now) {
      const request = { now, ...filter };
      if (filter.syncVersionAfter !== undefined) return deltaLoader.load(request);
      return requireFirst(await readSyncRows(database, COMPLETE_COLUMNS, [request]));
    },
  };
}
