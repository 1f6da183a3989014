import { maxBy } from 'es-toolkit/array';
import { pickBy } from 'es-toolkit/object';
import { createFieldError } from '../../common/errors';
import { foldCase } from '../../common/text';
import { cleanCell, getNameKey } from '../cells/text';
import { IMPORT_FIELDS, type ColumnMapping, type ImportField, type ImportKind } from '../fields';
import { createSizeError, MAX_ROW_COUNT } from '../limits';
import type { FileColumn, FileLayout, ImportOptions } from '../types';
import { applySide, findSideColumnIndex } from './club-list';
import { findSheetTable, type Sheet, type SheetRow, type SheetTable } from './find-header';
import { guessColumns } from './guess-columns';
import { applyHeadingDates } from './heading-dates';

export type RowCells = Partial<Record<ImportField, string>>;

export interface SourceRow {
  line: number;
  /** The non-empty cells by field. */
  cells: RowCells;
  /** The text of a row that is no record: a subheading, a repeated header, a total or a comment. */
  annotation?: string;
  isSubheading?: boolean;
  /** An unquoted separator has split a cell, so the cells after it are in the wrong columns. */
  hasExtraCells?: boolean;
  /** The row of a club's list does not say whether the club plays at home or away. */
  lacksSide?: boolean;
}

export interface SourceTable {
  layout: FileLayout;
  rows: SourceRow[];
}

export type TableOptions = Pick<ImportOptions, 'sheet' | 'hasHeader' | 'columns'>;

const DISPLAYED_SAMPLE_COUNT = 3;
const TOTAL_PATTERN = /^((grand |sub)?totals?|totale|totaal|totalt|summe|gesamt|razem)\b[ :\d]*$/i;
const COMMENT_PATTERN = /^(# |\/\/)/;
const RULE_PATTERN = /^[-=_*~`]{3,}$/;
const ANNOTATION_PATTERNS = [TOTAL_PATTERN, COMMENT_PATTERN, RULE_PATTERN];

/** Identifies a layout whatever the order, case and spacing of its headers. */
export function getLayoutKey(kind: ImportKind, fileColumns: readonly FileColumn[]): string {
  return [kind, ...fileColumns.map(({ header }) => getNameKey(header)).sort()].join('|');
}

function selectTable(kind: ImportKind, sheets: Sheet[], options: TableOptions): SheetTable {
  const { sheet: sheetName } = options;
  const candidates = sheets.filter(({ name }) => !sheetName || name?.trim() === sheetName);
  if (sheetName && candidates.length === 0) {
    throw createFieldError('sheet', 'unknownSheet', { name: sheetName });
  }
  const tables = candidates
    .map((sheet) => findSheetTable(kind, sheet, options.hasHeader))
    .filter(({ bodyRows }) => bodyRows.length > 0);
  const table =
    tables.length === 1
      ? tables[0]
      : maxBy(tables, ({ fileColumns }) => guessColumns(kind, fileColumns).totalScore);
  if (!table) throw createFieldError('file', 'fileEmpty');
  if (table.bodyRows.length > MAX_ROW_COUNT)
    throw createSizeError('fileTooManyRows', MAX_ROW_COUNT);
  return table;
}

/** Replaces each header in `columns` by its spelling in the file, or throws `invalid`. */
function resolveHeaders(
  kind: ImportKind,
  columns: ColumnMapping,
  fileColumns: readonly FileColumn[],
): ColumnMapping {
  const resolvedColumns: ColumnMapping = {};
  for (const field of IMPORT_FIELDS[kind]) {
    const name = columns[field];
    if (name === undefined) continue;
    const column =
      fileColumns.find(({ header }) => name && header === cleanCell(name)) ??
      fileColumns.find(({ header }) => name && getNameKey(header) === getNameKey(name));
    if (name && !column) throw createFieldError('columns', 'unknownColumn', { name });
    resolvedColumns[field] = column?.header ?? null;
  }
  return resolvedColumns;
}

function isSubheading(kind: ImportKind, { cells }: SheetRow, table: SheetTable): boolean {
  if (kind !== 'fixtures' || table.fileColumns.length === 1) return false;
  const index = cells.findIndex(Boolean);
  if (index !== cells.findLastIndex(Boolean)) return false;
  const text = cells[index] ?? '';
  // A whole record in one cell was saved with another separator than the rest of the file.
  return !RULE_PATTERN.test(text) && !/([,;|].*){3}| vs?\.? /.test(text);
}

/** Whether the row is a total, a comment, a horizontal rule or a repeat of the header. */
function isAnnotation({ cells }: SheetRow, table: SheetTable): boolean {
  const headerCells = table.headerRow?.cells ?? [];
  const firstCell = cells.find(Boolean) ?? '';
  if (ANNOTATION_PATTERNS.some((pattern) => pattern.test(firstCell))) return true;
  return cells.every(
    (cell, index) =>
      cell.length === (headerCells[index] ?? '').length &&
      foldCase(cell) === foldCase(headerCells[index] ?? ''),
  );
}

function projectRows(kind: ImportKind, table: SheetTable, columns: ColumnMapping): SourceRow[] {
  const headerCells = table.headerRow?.cells ?? [];
  const fieldIndexes = IMPORT_FIELDS[kind]
    .map((field) => ({
      field,
      index: table.fileColumns.findIndex(({ header }) => header === columns[field]),
    }))
    .filter(({ index }) => index !== -1);
  const sideIndex = findSideColumnIndex(table.fileColumns, columns);

  const rows = table.bodyRows.map((row): SourceRow => {
    const { line } = row;
    const cells: RowCells = {};
    const annotation = row.cells.find(Boolean) ?? '';
    if (isSubheading(kind, row, table)) return { line, cells, annotation, isSubheading: true };
    if (isAnnotation(row, table)) return { line, cells, annotation };
    for (const { field, index } of fieldIndexes) {
      if (row.cells[index]) cells[field] = row.cells[index];
    }
    const hasExtraCells = table.headerRow && row.cells.slice(headerCells.length).some(Boolean);
    if (hasExtraCells) return { line, cells, hasExtraCells };
    return sideIndex === -1 ? { line, cells } : applySide({ line, cells }, row.cells[sideIndex]);
  });
  return applyHeadingDates(rows);
}

/** Picks the sheet, the header and the columns, and returns the cells of each row by field. */
export function buildSourceTable(
  kind: ImportKind,
  sheets: Sheet[],
  options: TableOptions,
  findRememberedColumns: (layoutKey: string) => ColumnMapping | undefined,
): SourceTable {
  const table = selectTable(kind, sheets, options);
  const { fileColumns, headerRow } = table;
  const chosenColumns = resolveHeaders(kind, options.columns ?? {}, fileColumns);
  const rememberedColumns = headerRow && findRememberedColumns(getLayoutKey(kind, fileColumns));
  const { columns } = guessColumns(kind, fileColumns, {
    ...pickBy(
      resolveHeaders(kind, rememberedColumns ?? {}, fileColumns),
      (header) => header === null || !Object.values(chosenColumns).includes(header ?? null),
    ),
    ...chosenColumns,
  });
  return {
    rows: projectRows(kind, table, columns),
    layout: {
      sheets: sheets.flatMap(({ name, rows }) => (name !== null && rows.length > 1 ? name : [])),
      sheet: table.sheetName,
      hasHeader: headerRow !== undefined,
      fileColumns: fileColumns.map(({ header, samples }) => ({
        header,
        samples: samples.slice(0, DISPLAYED_SAMPLE_COUNT),
      })),
      columns,
      isRemembered: rememberedColumns !== undefined,
    },
  };
}
