import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Database, Tables } from './database';

type Condition = Expression<SqlBool>;
type Operator = '=' | '<' | '<=' | '>' | '>=';

/** Returns no condition for an undefined `value`, as an absent filter field matches everything. */
export function compareColumn(
  column: string,
  operator: Operator,
  value: unknown,
): Condition | undefined {
  return value === undefined ? undefined : sql`${sql.ref(column)} ${sql.raw(operator)} ${value}`;
}

/** Unlike `in (...)`, the SQL text does not depend on the number of `values`. */
export function matchAny(
  column: string,
  values: readonly string[] | undefined,
): Condition | undefined {
  // A scalar comparison lets the planner read the next index column in order.
  if (values?.length === 1) return compareColumn(column, '=', values[0]);
  return values && sql`${sql.ref(column)} = any(${values})`;
}

/** Keyset pagination: the rows whose (`column`, id) sorts after that of the row `afterId`. */
export function matchRowsAfter(
  table: keyof Tables,
  column: string,
  order: 'asc' | 'desc',
  afterId: string | undefined,
): Condition | undefined {
  if (afterId === undefined) return undefined;
  const sortKey = sql`${sql.id(table, column)}, ${sql.id(table, 'id')}`;
  const operator = sql.raw(order === 'asc' ? '>' : '<');
  return sql`(${sortKey}) ${operator} (select ${sortKey} from ${sql.id(table)} where id = ${afterId})`;
}

export function matchAll(conditions: readonly (Condition | undefined)[]): Condition {
  const definedConditions = conditions.filter((condition) => condition !== undefined);
  return definedConditions.length === 0
    ? sql`true`
    : sql.join<SqlBool>(definedConditions, sql` and `);
}

/** Column names come from record types in the source, never from a request. */
function quoteColumns(columns: readonly string[], prefix = ''): RawBuilder<unknown> {
  return sql.raw(columns.map((column) => `${prefix}"${column}"`).join(', '));
}

/**
 * Inserts any number of rows with one JSON parameter. With `keyColumns`, a row whose key exists
 * replaces the stored one.
 */
export async function writeRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: readonly Tables[Table][],
  keyColumns?: readonly (keyof Tables[Table] & string)[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columnNames = Object.keys(firstRow).sort();
  const columns = quoteColumns(columnNames);
  const valueColumns = columnNames.filter((name) => !keyColumns?.some((key) => key === name));
  const conflictClause = keyColumns
    ? sql`on conflict (${quoteColumns(keyColumns)}) do update
        set (${quoteColumns(valueColumns)}) = row(${quoteColumns(valueColumns, 'excluded.')})`
    : sql``;
  await sql`
    insert into ${sql.id(table)} (${columns})
    select ${columns} from json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(rows)})
    ${conflictClause}`.execute(database);
}
