import { requireFirst } from '@centrespot/domain/common/errors';
import DataLoader from 'dataloader';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { CompleteSyncRows, DeltaRequest, SyncRepository, SyncRows } from '../sync';
import { selectAssignmentsWithMatches } from './assignments';
import type { Database } from './database';
import { matchStaleCaches } from './history-caches';
import { nestRows } from './json-rows';
import { precompileQuery } from './sql-helpers';
import { selectTimestamp } from './timestamps';

/** A larger burst of requests is spread over the pool's connections. */
const MAX_BATCH_SIZE = 20;

/** The columns of `SyncRows`, for a query with a `DeltaRequest` row that is named `request`. */
function selectSyncColumns(assignmentCondition: Expression<SqlBool>): RawBuilder<unknown> {
  const assignments = selectAssignmentsWithMatches(
    sql`"refereeId" = request."userId" and ${assignmentCondition}`,
    sql`request.now`,
  );
  const alerts = sql.raw(`
    select id, title, body, "audienceCategory", "sentBy", ${selectTimestamp('sentAt')},
      ${selectTimestamp('readAt')}
    from alert_recipients join alerts on id = "alertId"
    where "userId" = request."userId" and "syncVersion" > request."syncVersionAfter"
    order by alerts."sentAt" desc, id desc`);
  const reminders = sql.raw(`
    select "assignmentId", "leadHours", ${selectTimestamp('sendAt')}, sent from reminders
    where "refereeId" = request."userId" and request."includesReminders"
    order by reminders."sendAt", "assignmentId"`);
  return sql`
    ${nestRows(assignments)} as assignments, ${nestRows(alerts)} as alerts,
    ${nestRows(reminders)} as reminders`;
}

const readDeltas = precompileQuery<SyncRows, [requestsJson: string]>(sql`
  select ${selectSyncColumns(sql`"syncVersion" > request."syncVersionAfter"`)}
  from rows from (json_to_recordset($1) as (
    "userId" uuid, "syncVersionAfter" integer, "includesReminders" boolean, now timestamptz
  )) with ordinality as request
  order by ordinality`);

/** `materialized` hides the parameters from the planner, so one plan serves every user. */
const readComplete = precompileQuery<
  CompleteSyncRows,
  Parameters<SyncRepository['readComplete']>
>(sql`
  with request ("userId", "syncVersionAfter", "includesReminders", now) as materialized (
    values ($1::uuid, -1, true, $3::timestamptz))
  select ${selectSyncColumns(sql`"kickoffAt" >= coalesce("kickoffBefore", '-infinity')`)},
    "compressedItems" as "compressedHistory"
  from request
  left join history_caches on "refereeId" = request."userId" and not ${matchStaleCaches(sql`$2`)}`);

export function createSyncRepository(database: Database): SyncRepository {
  // One change makes many devices ask for a delta at once. Those of one tick share a query.
  const deltaLoader = new DataLoader(
    (requests: readonly DeltaRequest[]) => readDeltas(database, JSON.stringify(requests)),
    { cache: false, maxBatchSize: MAX_BATCH_SIZE },
  );
  return {
    readDelta: (request) => deltaLoader.load(request),
    readComplete: async (...parameters) =>
      requireFirst(await readComplete(database, ...parameters)),
  };
}
