import { isUtf8 } from 'node:buffer';
import { createFieldError } from '@centrespot/domain/common/errors';
import { cleanCell } from '@centrespot/domain/imports/cells/text';
import {
  createSizeError,
  MAX_COLUMN_COUNT,
  MAX_PREAMBLE_ROW_COUNT,
  MAX_ROW_COUNT,
} from '@centrespot/domain/imports/limits';
import type { Sheet, SheetRow } from '@centrespot/domain/imports/table/find-header';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { countBy, maxBy } from 'es-toolkit/array';
import Papa from 'papaparse';

/** The comma comes last, because it loses a tie: it is also the one that cells contain. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROW_COUNT = 100;
/** A PDF, a web page, JSON, or the NUL bytes of a binary format such as .xls. */
const OTHER_FORMAT_PATTERN = /^\s*(%PDF|<[!?a-z]|\[?\s*\{)|\0\0/i;

/**
 * Returns the delimiter that gives the most rows of one width. Papa Parse's own detection fails on
 * a title above the header and on decimal commas.
 */
function findDelimiter(sample: string): string {
  const scoreDelimiter = (delimiter: string): number => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, preview: SAMPLE_ROW_COUNT });
    const widths = data.map((cells) => cells.length).filter((width) => width > 1);
    const counts = Object.entries(countBy(widths, (width) => width));
    return Math.max(0, ...counts.map(([width, count]) => count + Number(width) / MAX_COLUMN_COUNT));
  };
  return maxBy(DELIMITERS, scoreDelimiter) ?? ',';
}

function countLineBreaks(cells: readonly string[]): number {
  return cells.reduce((count, cell) => count + (cell.match(/\n/g)?.length ?? 0), 0);
}

export function readCsv(bytes: Uint8Array): Sheet {
  const decodedText = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  const text = decodedText.replace(/\r\n?/g, '\n');
  const sample = text.slice(0, SAMPLE_LENGTH).trimStart();
  if (OTHER_FORMAT_PATTERN.test(sample)) throw createFieldError('file', 'fileUnreadable');
  const delimiter = findDelimiter(sample);

  const rows: SheetRow[] = [];
  let line = 1;
  // A quote opens a cell only directly after the delimiter, but people type a space in between.
  Papa.parse<string[]>(text.replaceAll(new RegExp(`(?<=[${delimiter}]) "(?!")`, 'g'), '"'), {
    delimiter,
    newline: '\n',
    step({ data: rawCells, errors }) {
      const lineBreakCount = countLineBreaks(rawCells);
      // An unmatched quote merges the rows up to the next quote into one cell, losing them.
      if (errors.some(({ code }) => code === 'MissingQuotes' || lineBreakCount > 0)) {
        throw createFieldError('file', 'fileUnclosedQuote', { line });
      }
      if (rawCells.slice(MAX_COLUMN_COUNT).some(Boolean)) {
        throw createSizeError('fileTooManyColumns', MAX_COLUMN_COUNT);
      }
      const cells = rawCells.slice(0, MAX_COLUMN_COUNT).map(cleanCell);
      if (cells.some(Boolean)) rows.push({ line, cells });
      if (rows.length > MAX_ROW_COUNT + MAX_PREAMBLE_ROW_COUNT) {
        throw createSizeError('fileTooManyRows', MAX_ROW_COUNT);
      }
      line += 1 + lineBreakCount;
    },
  });
  return { name: null, rows };
}
