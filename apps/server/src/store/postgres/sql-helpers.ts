import { CompiledQuery, sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { LockOptions } from '../filters';
import type { Database, Tables } from './database';

type Condition = Expression<SqlBool>;
type Operator = '=' | '<' | '<=' | '>' | '>=';

/** The length that PostgreSQL assumes for an array parameter when it costs a generic plan. */
const GENERIC_ARRAY_LENGTH = 10;

/** Returns no condition for an undefined `value`, as an absent filter field matches everything. */
export function compareColumn(
  column: string,
  operator: Operator,
  value: unknown,
): Condition | undefined {
  return value === undefined ? undefined : sql`${sql.ref(column)} ${sql.raw(operator)} ${value}`;
}

/**
 * Repeats the first of `values` up to `GENERIC_ARRAY_LENGTH`. A shorter array makes the generic
 * plan look more costly than a custom one, and the statement is then planned at every execution.
 */
export function padArray(values: readonly string[]): readonly string[] {
  const [firstValue] = values;
  if (firstValue === undefined || values.length >= GENERIC_ARRAY_LENGTH) return values;
  return Array.from({ length: GENERIC_ARRAY_LENGTH }, (_, index) => values[index] ?? firstValue);
}

/** Unlike `in (...)`, the SQL text does not depend on the number of `values`. */
export function matchAny(
  column: string,
  values: readonly string[] | undefined,
): Condition | undefined {
  // A scalar comparison lets the planner read the next index column in order.
  if (values?.length === 1) return compareColumn(column, '=', values[0]);
  return values && sql`${sql.ref(column)} = any(${padArray(values)})`;
}

/** Wraps `value` in a subquery, so that one plan serves every value, whatever the statistics say of it. */
export function hideFromPlanner<Value>(
  value: Value,
  type: 'integer' | 'text' | 'timestamptz' | 'uuid',
): Expression<Value> {
  return sql`(select ${value}::${sql.raw(type)})`;
}

/** The clauses that lock the rows with `ids` in id order, until the transaction ends. */
export function buildLockClauses(
  ids: readonly string[],
  { skipLocked = false }: LockOptions = {},
): Expression<unknown> {
  const waitPolicy = sql.raw(skipLocked ? 'skip locked' : '');
  return sql`where ${matchAny('id', ids)} order by id for no key update ${waitPolicy}`;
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

/** As `hideFromPlanner`, for the array of ids that `parameter` names in a precompiled query. */
export function matchAnyId(column: string, parameter: `$${number}`): Condition {
  return sql`${sql.ref(column)} = any((select ${sql.raw(parameter)}::uuid[])::uuid[])`;
}

export type PrecompiledQuery<Row, Values extends unknown[]> = (
  database: Database,
  ...values: Values
) => Promise<Row[]>;

/** Compiles `query` at its first use only. It refers to its parameters as `$1`, `$2` and so on. */
export function precompileQuery<Row, Values extends unknown[]>(
  query: RawBuilder<unknown>,
): PrecompiledQuery<Row, Values> {
  let text: string | undefined;
  return async (database, ...values) => {
    text ??= query.compile(database).sql;
    const { rows } = await database.executeQuery<Row>(CompiledQuery.raw(text, values));
    return rows;
  };
}
