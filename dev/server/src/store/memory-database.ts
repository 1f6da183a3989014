import type { PageFilter } from '@centrespot/server/store/filters';
import { sortBy } from 'es-toolkit/array';

type Predicate<Row> = (row: Row) => boolean;

interface SelectOptions<Row> extends PageFilter {
  getSortKey?: (row: Row) => string | number;
  order?: 'asc' | 'desc';
}

/** Rows by primary key. They are cloned on the way in and out, as a real database would. */
export class MemoryTable<Row extends object> {
  private rows = new Map<string, Row>();

  constructor(private readonly getKey: (row: Row) => string) {}

  get(key: string): Row | undefined {
    return structuredClone(this.rows.get(key));
  }

  /** Returns the matching rows ordered by `getSortKey`, then by primary key. */
  select(predicate: Predicate<Row>, options: SelectOptions<Row> = {}): Row[] {
    const { getSortKey = this.getKey, order, afterId, limit } = options;
    const isCursorRow: Predicate<Row> = (row) => this.getKey(row) === afterId;
    const candidates = [...this.rows.values()].filter((row) => predicate(row) || isCursorRow(row));
    const sortedRows = sortBy(candidates, [getSortKey, this.getKey]);
    if (order === 'desc') sortedRows.reverse();

    const cursorIndex = sortedRows.findIndex(isCursorRow);
    if (afterId !== undefined && cursorIndex === -1) return [];
    return structuredClone(sortedRows.slice(cursorIndex + 1).slice(0, limit));
  }

  save(rows: readonly Row[]): void {
    for (const row of rows) this.rows.set(this.getKey(row), structuredClone(row));
  }

  /** Returns the deleted rows. */
  delete(predicate: Predicate<Row>): Row[] {
    const rows = this.select(predicate);
    for (const row of rows) this.rows.delete(this.getKey(row));
    return rows;
  }

  /** Returns the function that restores the current rows. */
  takeSnapshot(): () => void {
    const snapshot = new Map(this.rows);
    return () => {
      this.rows = snapshot;
    };
  }
}

export class MemoryDatabase {
  private readonly tables: Pick<MemoryTable<object>, 'takeSnapshot'>[] = [];

  createTable<Row extends object>(getKey: (row: Row) => string): MemoryTable<Row> {
    const table = new MemoryTable(getKey);
    this.tables.push(table);
    return table;
  }

  /** Returns the function that restores every table. */
  takeSnapshot(): () => void {
    const restoreFunctions = this.tables.map((table) => table.takeSnapshot());
    return () => {
      for (const restoreTable of restoreFunctions) restoreTable();
    };
  }
}
