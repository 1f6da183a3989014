import type { ExportTable } from '@centrespot/domain/exports/types';
import Papa from 'papaparse';

/** Without it, Excel decodes a UTF-8 file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
/**
 * Papa Parse's own pattern misses a cell with a line break. Text that already looks escaped is
 * escaped again, so that an import restores it.
 */
const FORMULA_PATTERN = /^(?:'*[=+\-@]|[\t\r\n＝＋－＠])/;

export function writeCsv({ title, headers, rows }: ExportTable): Uint8Array {
  const textRows = rows.map((row) =>
    row.map((cell) => (typeof cell === 'object' && cell !== null ? cell.date : cell)),
  );
  const headerRows = title === undefined ? [headers] : [[title], headers];
  const text = Papa.unparse([...headerRows, ...textRows], { escapeFormulae: FORMULA_PATTERN });
  return Buffer.from(`${BYTE_ORDER_MARK}${text}\r\n`);
}
