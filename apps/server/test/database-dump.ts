import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { runSql } from './database';

export async function runPostgresTool(
  tool: 'pg_dump' | 'pg_restore',
  databaseUrl: string,
  options: string[],
) {
  const { stdout } = await promisify(execFile)(tool, [`--dbname=${databaseUrl}`, ...options]);
  return stdout;
}

/** Returns every row of the product's tables, by table name, in an order that restores keep. */
export async function readAllRows(databaseUrl: string) {
  const tables = await runSql(
    databaseUrl,
    `select conrelid::regclass::text as name,
       substring(pg_get_constraintdef(oid) from '\\((.*)\\)') as "primaryKey"
     from pg_constraint
     where contype = 'p' and connamespace = 'public'::regnamespace
       and conrelid::regclass::text !~ '^(kysely|restore_marker)'`,
  );
  const rowsByTable: Record<string, Record<string, unknown>[]> = {};
  for (const { name, primaryKey } of tables) {
    rowsByTable[name] = await runSql(databaseUrl, `select * from ${name} order by ${primaryKey}`);
  }
  return rowsByTable;
}
