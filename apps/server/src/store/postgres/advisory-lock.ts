import { sql } from 'kysely';
import type { Database } from './database';

/** Locks `key` until the transaction ends. Unlike a row lock, it needs no existing row. */
export async function acquireAdvisoryLock(database: Database, key: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(database);
}
