import { sql, type RawBuilder } from 'kysely';
import type { Database } from './database';
import { precompileQuery, type PrecompiledQuery } from './sql-helpers';

/** Returns the SQL that nests the single row of `query` as a JSON object. */
export function nestRow(query: string): string {
  return `(select row_to_json(item) from (${query}) item)`;
}

/** Nests the rows of `query` as a JSON array, in their order. */
export function nestRows(query: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(select coalesce(json_agg(item), '[]') from (${query}) item)`;
}

function selectJsonRows<Row>(query: RawBuilder<unknown>): RawBuilder<{ item: Row }> {
  return sql`with item as (${query}) select row_to_json(item) as item from item`;
}

/**
 * Reads each row of `query` as one JSON value. The driver's cost grows with the number of columns,
 * and is several times that of `JSON.parse`. `query` must use `selectTimestamp` for its instants.
 */
export async function readJsonRows<Row>(
  database: Database,
  query: RawBuilder<unknown>,
): Promise<Row[]> {
  const { rows } = await selectJsonRows<Row>(query).execute(database);
  return rows.map(({ item }) => item);
}

/** Combines `precompileQuery` and `readJsonRows`. */
export function precompileJsonQuery<Row, Values extends unknown[]>(
  query: RawBuilder<unknown>,
): PrecompiledQuery<Row, Values> {
  const readRows = precompileQuery<{ item: Row }, Values>(selectJsonRows(query));
  return async (database, ...values) => {
    const rows = await readRows(database, ...values);
    return rows.map(({ item }) => item);
  };
}
