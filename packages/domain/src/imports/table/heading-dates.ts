import { parseDateCell, parseYearlessDateCell } from '../cells/date-cell';
import { isUndecided, normalizeRound } from '../cells/text';
import type { SourceRow } from './source-table';

/** Captures the two parts of "Round 2 - 23 March 2030" or "Jornada 2 (23/03/2030)". */
const LABELLED_TEXT_PATTERN = /^(.+?)(?: [-–—|] |[:,] | \()(.+?)\)?$/;
const DATE_FRAGMENT_PATTERN = /\d[./-]\d|\d{4}/;

function findHeadingDate(heading: string): string | undefined {
  const [, label = '', remainder = ''] = LABELLED_TEXT_PATTERN.exec(heading) ?? [];
  const text = normalizeRound(label) === label ? heading : remainder;
  // A bare number would be read as a spreadsheet serial.
  const isDate = /\D/.test(text) && (parseDateCell(text) ?? parseYearlessDateCell(text));
  return isDate ? text : undefined;
}

/** Whether `heading` holds part of a date, or ends in a form of "to be confirmed". */
function mentionsDate(heading: string): boolean {
  const words = heading.split(' ');
  return (
    DATE_FRAGMENT_PATTERN.test(heading) ||
    [1, 2, 3].some((wordCount) => isUndecided(words.slice(-wordCount).join(' ')))
  );
}

/**
 * Gives each fixture without a date that of the subheading above it. The date ends at a fixture
 * with a date of its own and at the next subheading, except where subheadings are nested below
 * the date, as divisions can be.
 */
export function applyHeadingDates(rows: readonly SourceRow[]): SourceRow[] {
  let section: { date: string; hasNestedHeadings: boolean } | undefined;
  return rows.map((row, index) => {
    const { annotation = '', cells } = row;
    if (row.isSubheading) {
      const date = findHeadingDate(annotation);
      if (date) section = { date, hasNestedHeadings: rows[index + 1]?.isSubheading ?? false };
      else if (!section?.hasNestedHeadings || mentionsDate(annotation)) section = undefined;
    }
    if (cells.date) section = undefined;
    return section && !annotation ? { ...row, cells: { ...cells, date: section.date } } : row;
  });
}
