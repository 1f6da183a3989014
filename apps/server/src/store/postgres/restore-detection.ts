import { SECOND_MS } from '@centrespot/domain/common/time';
import { sql } from 'kysely';
import { acquireAdvisoryLock } from './advisory-lock';
import type { Database } from './database';

/** Seconds since this instant fit PostgreSQL's `integer` until 2093. */
const CURSOR_EPOCH_MS = Date.UTC(2025, 0, 1);

/**
 * Moves every `syncVersion` past any cursor issued after the backup, and refuses the older ones.
 * The clock supplies the new value: the database has lost its own record of them, and a version
 * grows by far less than one per second. Calendar feeds take their SEQUENCE from assignments.
 */
async function invalidateSyncCursors(database: Database): Promise<void> {
  const elapsedSeconds = Math.floor((Date.now() - CURSOR_EPOCH_MS) / SECOND_MS);
  const nextVersion = sql`greatest("syncVersion" + 1, ${elapsedSeconds})`;
  await sql`update users set "syncVersion" = ${nextVersion}, "minSyncCursor" = ${nextVersion}`.execute(
    database,
  );
  await sql`
    update assignments set "syncVersion" = users."syncVersion"
    from users, matches
    where users.id = "refereeId" and matches.id = "matchId" and matches.status = 'scheduled'
  `.execute(database);
}

/**
 * Makes devices sync in full if the database was restored from a dump since the last start.
 * The marker row holds its own table's OID and its own transaction's id. A restore copies that
 * text into a new table in a new transaction, so it no longer describes the row.
 */
export async function resyncAfterRestore(database: Database): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await acquireAdvisoryLock(transaction, 'restore-marker');
    const fingerprint = sql`tableoid || ':' || xmin`;
    const { rows } =
      await sql`select from restore_marker where fingerprint = ${fingerprint}`.execute(transaction);
    if (rows.length > 0) return;

    await invalidateSyncCursors(transaction);
    await sql`
      delete from restore_marker;
      insert into restore_marker values ('');
      update restore_marker set fingerprint = ${fingerprint}`.execute(transaction);
  });
}
