import { mapValues } from 'es-toolkit/object';
import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './database';
import { appointmentsMigration } from './migrations/001-appointments';
import { importsMigration } from './migrations/002-imports';
import { roundsMigration } from './migrations/003-rounds';
import { deliveryMigration } from './migrations/004-delivery';

/** Append only: a released migration is never edited, renamed or removed. */
const MIGRATION_SCRIPTS: Record<string, string> = {
  '001-appointments': appointmentsMigration,
  '002-imports': importsMigration,
  '003-rounds': roundsMigration,
  '004-delivery': deliveryMigration,
};

function toMigration(script: string): Migration {
  return {
    async up(database) {
      await sql.raw(script).execute(database);
    },
  };
}

/** Applies the missing migrations in one transaction, under a lock shared by all processes. */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrations = mapValues(MIGRATION_SCRIPTS, toMigration);
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error instanceof Error) throw error;
}
