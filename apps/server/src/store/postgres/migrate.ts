import { difference } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database';
import { appointmentsMigration } from './migrations/001-appointments';
import { importsMigration } from './migrations/002-imports';
import { roundsMigration } from './migrations/003-rounds';
import { deliveryMigration } from './migrations/004-delivery';
import { historyCachesMigration } from './migrations/005-history-caches';
import { resyncAfterRestore } from './restore-detection';

/** Append only: a released migration is never edited, renamed or removed. */
const MIGRATION_SCRIPTS: Record<string, string> = {
  '001-appointments': appointmentsMigration,
  '002-imports': importsMigration,
  '003-rounds': roundsMigration,
  '004-delivery': deliveryMigration,
  '005-history-caches': historyCachesMigration,
};

function toMigration(script: string): Migration {
  return {
    async up(database) {
      await sql.raw(script).execute(database);
    },
  };
}

async function listAppliedMigrations(database: Database): Promise<string[]> {
  const tableQuery = sql`select where to_regclass(${DEFAULT_MIGRATION_TABLE}) is not null`;
  if ((await tableQuery.execute(database)).rows.length === 0) return [];
  const query = sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`;
  return (await query.execute(database)).rows.map(({ name }) => name);
}

async function assertKnownSchema(database: Database): Promise<void> {
  const unknownNames = difference(
    await listAppliedMigrations(database),
    Object.keys(MIGRATION_SCRIPTS),
  );
  if (unknownNames.length === 0) return;
  throw new Error(
    `its schema is newer than this server (unknown migrations: ${unknownNames.join(', ')}). ` +
      'Run the newer release, or restore a backup made before the upgrade.',
  );
}

/** Applies the missing migrations in one transaction, under a lock shared by all processes. */
export async function migrateDatabase(database: Database): Promise<void> {
  await assertKnownSchema(database);
  const migrations = mapValues(MIGRATION_SCRIPTS, toMigration);
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error instanceof Error) throw error;
  await resyncAfterRestore(database);
}
