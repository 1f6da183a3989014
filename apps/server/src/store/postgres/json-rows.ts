import { sql, type RawBuilder } from 'kysely';
import type { Database } from './database';

/** Returns the SQL that nests the single row of `query` as a JSON object. */
export function nestRow(query: string): string {
  return `(select row_to_json(item) from (${query}) item)`;
}

/** Nests the rows of `query` as a JSON array, in their order. */
export function nestRows(query: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(select coalesce(json_agg(item), '[]') from (${query}) item)`;
}

/**
 * Reads each row of `query` as one JSON value. The driver's cost grows with the number of columns,
 * and is several times that of `JSON.parse`. `query` must use `selectTimestamp` for its instants.
 */
export async function readJsonRows<Row>(
  database: Database,
  query: RawBuilder<unknown>,
): Promise<Row[]> {
  const { rows } = await sql<{ item: Row }>`
    with item as (${query}) select row_to_json(item) as item from item`.execute(database);
  return rows.map(({ item }) => item);
}
