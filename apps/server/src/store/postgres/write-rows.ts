import { difference } from 'es-toolkit/array';
import { CompiledQuery } from 'kysely';
import type { Database, Tables } from './database';

/** A statement that receives any number of `rows` as one JSON parameter. */
export interface RowWrite {
  /** Equal for writes with the same SQL, which is built only once. */
  key: string;
  /** `rowSource` is the SQL of a table expression that yields `rows`. */
  buildSql(rowSource: string): string;
  table: keyof Tables;
  rows: readonly object[];
}

/** Column names come from record types in the source, never from a request. */
function quoteColumns(columns: readonly string[], prefix = ''): string {
  return columns.map((column) => `${prefix}"${column}"`).join(', ');
}

/** With `keyColumns`, a row whose key exists replaces the stored one. */
export function buildInsert<Table extends keyof Tables>(
  table: Table,
  rows: readonly Tables[Table][],
  keyColumns?: readonly (keyof Tables[Table] & string)[],
): RowWrite {
  const columnNames = Object.keys(rows[0] ?? {});
  return {
    key: `insert ${table} ${columnNames.join()} ${keyColumns?.join()}`,
    buildSql(rowSource) {
      const columns = quoteColumns(columnNames);
      const insertSql = `insert into ${table} (${columns}) select ${columns} from ${rowSource}`;
      if (!keyColumns) return insertSql;
      const valueColumns = difference(columnNames, keyColumns);
      return `${insertSql} on conflict (${quoteColumns(keyColumns)}) do update
        set (${quoteColumns(valueColumns)}) = row(${quoteColumns(valueColumns, 'excluded.')})`;
    },
    table,
    rows,
  };
}

/** Deletes the stored rows that equal one of `rows` in all of `keyColumns`. */
export function buildDelete<Table extends keyof Tables, Key extends keyof Tables[Table] & string>(
  table: Table,
  rows: readonly Pick<Tables[Table], NoInfer<Key>>[],
  keyColumns: readonly Key[],
): RowWrite {
  return {
    key: `delete ${table} ${keyColumns.join()}`,
    buildSql(rowSource) {
      const columns = quoteColumns(keyColumns);
      return `delete from ${table} where (${columns}) in (select ${columns} from ${rowSource})`;
    },
    table,
    rows,
  };
}

function buildCombinedSql(writes: readonly RowWrite[]): string {
  const [mainSql = '', ...otherSqls] = writes.map((write, index) =>
    write.buildSql(`json_populate_recordset(null::${write.table}, $${index + 1})`),
  );
  const clauses = otherSqls.map((text, index) => `write_${index} as (${text})`);
  return clauses.length === 0 ? mainSql : `with ${clauses.join(', ')} ${mainSql}`;
}

const sqlByKey = new Map<string, string>();

/**
 * Combines `writes`, each on another table, into one statement. Its foreign keys are checked at its
 * end, so the rows can reference one another. Returns undefined if there are no rows.
 */
export function compileWrites(writes: readonly RowWrite[]): CompiledQuery | undefined {
  const nonEmptyWrites = writes.filter(({ rows }) => rows.length > 0);
  if (nonEmptyWrites.length === 0) return undefined;
  const key = nonEmptyWrites.map((write) => write.key).join(';');
  const text = sqlByKey.get(key) ?? buildCombinedSql(nonEmptyWrites);
  sqlByKey.set(key, text);
  return CompiledQuery.raw(
    text,
    nonEmptyWrites.map(({ rows }) => JSON.stringify(rows)),
  );
}

/** Runs the statement of `buildInsert`. */
export async function writeRows<Table extends keyof Tables>(
  database: Database,
  table: Table,
  rows: readonly Tables[Table][],
  keyColumns?: readonly (keyof Tables[Table] & string)[],
): Promise<void> {
  const query = compileWrites([buildInsert(table, rows, keyColumns)]);
  if (query) await database.executeQuery(query);
}
