import { createFieldError, DomainError } from '@centrespot/domain/common/errors';
import { SECOND_MS, toTimestamp } from '@centrespot/domain/common/time';
import { cleanCell } from '@centrespot/domain/imports/cells/text';
import {
  createSizeError,
  MAX_COLUMN_COUNT,
  MAX_UNPACKED_BYTES,
} from '@centrespot/domain/imports/limits';
import type { Sheet, SheetRow } from '@centrespot/domain/imports/table/find-header';
import { Unzip, UnzipInflate } from 'fflate';
import readXlsxFile, { type Row } from 'read-excel-file/node';

/** Deflate expands at most about a thousandfold, so one chunk overshoots the cap by 8 MB at most. */
const INFLATE_CHUNK_BYTES = 8 * 1024;
/** A time without a date is stored as a fraction of day 0 of the 1900 or the 1904 date system. */
const LAST_EPOCH_YEAR = 1904;

/** Counts the bytes that inflating really yields, because an archive can declare any size. */
function assertUnpackedSize(bytes: Uint8Array): void {
  let unpackedByteCount = 0;
  const unzip = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedByteCount += chunk.length;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += INFLATE_CHUNK_BYTES) {
    const end = offset + INFLATE_CHUNK_BYTES;
    unzip.push(bytes.subarray(offset, end), end >= bytes.length);
    if (unpackedByteCount > MAX_UNPACKED_BYTES) throw createSizeError('workbookTooLarge');
  }
}

/** The library returns a cell's wall-clock time as if it were UTC, and 00:30 as 00:29:59.999. */
function formatDateCell(date: Date): string {
  if (Number.isNaN(date.getTime())) return '####';
  const text = toTimestamp(Math.round(date.getTime() / SECOND_MS) * SECOND_MS);
  const [day, time] = [text.slice(0, 10), text.slice(11, 16)];
  if (date.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

function toSheetRow(row: Row, index: number): SheetRow | [] {
  if (row.length > MAX_COLUMN_COUNT) throw createSizeError('fileTooManyColumns', MAX_COLUMN_COUNT);
  const cells = row.map((value: unknown) => {
    if (value instanceof Date) return formatDateCell(value);
    return typeof value === 'string'
      ? cleanCell(value)
      : value === null
        ? ''
        : JSON.stringify(value);
  });
  return cells.some(Boolean) ? { line: index + 1, cells } : [];
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    assertUnpackedSize(bytes);
    const sheets = await readXlsxFile(Buffer.from(bytes));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.flatMap(toSheetRow) }));
  } catch (error) {
    // Both libraries report a damaged or foreign archive with errors of many classes.
    throw error instanceof DomainError ? error : createFieldError('file', 'fileUnreadable');
  }
}
