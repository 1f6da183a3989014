import { maxBy, uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { foldCase } from '../../common/text';
import type { ImportKind } from '../fields';
import { MAX_PREAMBLE_ROW_COUNT } from '../limits';
import type { FileColumn } from '../types';
import { scoreHeader, SCORES } from './guess-columns';

/** A row with at least one non-empty cell. The cells have passed `cleanCell`. */
export interface SheetRow {
  line: number;
  cells: string[];
}

export interface Sheet {
  /** Null for a text file. */
  name: string | null;
  rows: SheetRow[];
}

export interface SheetTable {
  sheetName: string | null;
  headerRow: SheetRow | undefined;
  fileColumns: FileColumn[];
  bodyRows: SheetRow[];
}

const SAMPLE_ROW_COUNT = 40;
/** A numeric date, a time, a decimal number or an e-mail address. */
const DATA_PATTERN = /\d[./-]\d\d?[./-]\d|(?<![+\d-])\d\d?:\d\d|^-?\d+[.,]\d+$|^[^\s@]+@\S+$/;

function countFilledCells({ cells }: SheetRow): number {
  return cells.filter(Boolean).length;
}

function hasData({ cells }: SheetRow): boolean {
  return cells.some((cell) => DATA_PATTERN.test(cell));
}

function countKnownHeaders(kind: ImportKind, row: SheetRow): number {
  if (hasData(row)) return 0;
  return uniq(row.cells).filter(
    (cell) => cell && scoreHeader(kind, cell).some(({ score }) => score >= SCORES.general),
  ).length;
}

/** Returns the first row that is about as wide as the table, which a title is not. */
function findFirstTableRow(rows: readonly SheetRow[]): SheetRow | undefined {
  const tableWidth = Math.max(...rows.map(countFilledCells));
  return rows.find((row) => countFilledCells(row) > tableWidth / 2);
}

function listFileColumns(headerCells: readonly string[], bodyRows: SheetRow[]): FileColumn[] {
  const wideRows = bodyRows.filter(
    ({ cells }) => cells.findIndex(Boolean) < cells.findLastIndex(Boolean),
  );
  // Subheadings would skew the content sample of their column.
  const dataRows = wideRows.length > 0 ? wideRows : bodyRows;
  const sampleInterval = Math.ceil(dataRows.length / SAMPLE_ROW_COUNT);
  const sampleRows = dataRows.filter((_row, index) => index < 3 || index % sampleInterval === 0);
  const columnCount = Math.max(headerCells.length, ...sampleRows.map(({ cells }) => cells.length));
  const usedHeaders = new Set<string>();
  return range(columnCount).map((index) => {
    const text = headerCells[index] || `#${index + 1}`;
    let header = text;
    for (let count = 2; usedHeaders.has(foldCase(header)); count += 1)
      header = `${text} (${count})`;
    usedHeaders.add(foldCase(header));
    return { header, samples: uniq(sampleRows.flatMap(({ cells }) => cells[index] || [])) };
  });
}

/** Locates the table in `sheet`, below any title. It has no header when its first row is data. */
export function findSheetTable(kind: ImportKind, sheet: Sheet, hasHeader?: boolean): SheetTable {
  const topRows = sheet.rows.slice(0, MAX_PREAMBLE_ROW_COUNT);
  const bestRow = maxBy(topRows, (row) => countKnownHeaders(kind, row));
  const firstTableRow = findFirstTableRow(topRows);
  // One known word can be a title above the table, such as "Teams", or a value in it.
  const firstRow = bestRow && countKnownHeaders(kind, bestRow) > 1 ? bestRow : undefined;
  const startRow =
    firstRow ??
    topRows.find(
      (row) => row.line >= (firstTableRow?.line ?? 0) && countKnownHeaders(kind, row) === 1,
    ) ??
    firstTableRow;

  const headerRow = startRow && (hasHeader ?? !hasData(startRow)) ? startRow : undefined;
  // Without a header, a narrow row above the first fixture may be the subheading with its date.
  const bodyRows = sheet.rows.filter(
    (row) =>
      row !== headerRow &&
      (row.line >= (startRow?.line ?? 0) || (!headerRow && kind === 'fixtures')),
  );
  return {
    sheetName: sheet.name,
    headerRow,
    fileColumns: listFileColumns(headerRow?.cells ?? [], bodyRows),
    bodyRows,
  };
}
