import type { FieldErrors } from '../common/errors';
import { countCharacters } from '../common/text';
import type { Timestamp } from '../common/time';
import type { Catalog } from '../messages/en';
import type { NameEntry } from './names/name-resolver';
import type { SourceRow } from './table/source-table';
import type { ImportHistory, ImportRow, RowValues, ValueField } from './types';

/** A sentence about a row as a catalog key, so that it is translated to the caller's language. */
export interface RowMessage {
  key: keyof Catalog['importing']['messages'];
  /** A cell or a name that the sentence quotes. */
  text?: string;
  field?: ValueField;
  otherLine?: number;
  max?: number;
  kickoffAt?: Timestamp;
  /** The errors of a form's schema for `field`. */
  fieldErrors?: FieldErrors;
}

/** The outcome of a row, with everything that saving it has to write. */
export interface PlannedRow<Write = unknown> extends Omit<ImportRow, 'problem' | 'notes'> {
  problem?: RowMessage;
  notes?: RowMessage[];
  /** Present for the outcomes `create` and `update`. */
  write?: Write;
  /** Present when it differs from the stored history. */
  history?: ImportHistory;
  /** The names on which the outcome depends. */
  names?: NameEntry[];
}

export type RowBase = Pick<PlannedRow, 'line' | 'values' | 'names'>;

const SKIP_KEYS: RowMessage['key'][] = ['annotation', 'bye', 'past', 'repeatedRow', 'cancelledRow'];

/** Returns a row that saves nothing: a skip for a harmless `problem`, and otherwise an error. */
export function rejectRow(
  { line, values, names }: RowBase,
  problem: RowMessage,
): PlannedRow<never> {
  const outcome = SKIP_KEYS.includes(problem.key) ? 'skip' : 'error';
  return { line, outcome, values, names, problem };
}

export function findShapeProblem({
  annotation,
  hasExtraCells,
  lacksSide,
}: SourceRow): RowMessage | undefined {
  if (annotation !== undefined) return { key: 'annotation', text: annotation };
  if (lacksSide) return { key: 'missingSide' };
  return hasExtraCells ? { key: 'extraCells' } : undefined;
}

export function findLengthProblem(
  values: RowValues,
  maxLengths: Partial<Record<ValueField, number>>,
): RowMessage | undefined {
  for (const [field, max] of Object.entries(maxLengths) as [ValueField, number][]) {
    const text = String(values[field] ?? '');
    if (text.length > max && countCharacters(text) > max) return { key: 'tooLong', field, max };
  }
  return undefined;
}

export function findNameProblem(entries: readonly NameEntry[]): RowMessage | undefined {
  const entry = entries.find(({ id }) => id === null);
  if (!entry) return undefined;
  if (entry.resolution === 'ambiguous') return { key: 'ambiguousName', text: entry.name };
  return { key: `unknown_${entry.kind}`, text: entry.name };
}

/** Refuses a new reference, among `ids`, to an archived record. */
export function findArchivedProblem(
  entries: readonly NameEntry[],
  ids: readonly unknown[],
): RowMessage | undefined {
  const entry = entries.find(({ id, record }) => record?.archived && ids.includes(id));
  return entry && { key: 'archivedName', text: entry.record?.name };
}

/** Finds the rows that describe the same record as an earlier row. */
export class DuplicateDetector {
  private readonly firstRowByKey = new Map<string, { line: number; content: string }>();

  /** A repeat with the same `content` is harmless; one with other content contradicts the first. */
  findProblem(line: number, key: string, content: string): RowMessage | undefined {
    const firstRow = this.firstRowByKey.get(key);
    if (!firstRow) {
      this.firstRowByKey.set(key, { line, content });
      return undefined;
    }
    const messageKey = firstRow.content === content ? 'repeatedRow' : 'contradictingRow';
    return { key: messageKey, otherLine: firstRow.line };
  }
}
