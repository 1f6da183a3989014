import type { ExportCell, ExportTable } from '@centrespot/domain/exports/types';
import { clamp } from 'es-toolkit/math';
import writeXlsxFile, { type Cell } from 'write-excel-file/node';

const MIN_COLUMN_WIDTH = 12;
const MAX_COLUMN_WIDTH = 45;
/** Padding for the filter button in the header, in characters. */
const COLUMN_PADDING = 4;

function toWorkbookCell(cell: ExportCell): Cell {
  if (cell === null || typeof cell === 'number') return cell;
  // In the text format, a value that starts with "=" stays text even after the cell is edited.
  if (typeof cell === 'string') return { type: String, value: cell, format: '@' };
  return { type: Date, value: new Date(cell.date), format: 'yyyy-mm-dd', align: 'left' };
}

export function writeWorkbook({ sheetName, title, headers, rows }: ExportTable): Promise<Buffer> {
  const titleRows: Cell[][] = title === undefined ? [] : [[toWorkbookCell(title)]];
  const headerRowNumber = titleRows.length + 1;
  const headerRow = headers.map((value): Cell => ({ value, fontWeight: 'bold' }));
  const columns = headers.map((header, index) => {
    const maxLength = rows.reduce((length, { [index]: cell }) => {
      return typeof cell === 'string' ? Math.max(length, cell.length) : length;
    }, header.length);
    return { width: clamp(maxLength + COLUMN_PADDING, MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH) };
  });
  return writeXlsxFile([...titleRows, headerRow, ...rows.map((row) => row.map(toWorkbookCell))], {
    sheet: sheetName,
    columns,
    stickyRowsCount: headerRowNumber,
    autoFilter: {
      from: { row: headerRowNumber, column: 1 },
      to: { row: headerRowNumber + rows.length, column: headers.length },
    },
  }).toBuffer();
}
