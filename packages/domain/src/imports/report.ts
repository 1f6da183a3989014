import { countBy } from 'es-toolkit/array';
import type { FormatDate } from '../messages/date-format';
import { translateFieldErrors, type Translate } from '../messages/translator';
import { getNameKey } from './cells/text';
import type { ColumnMapping, ImportField } from './fields';
import type { NameEntry } from './names/name-resolver';
import type { PlannedRow, RowMessage } from './planned-row';
import type { ImportReport, ImportRow, NameAlias } from './types';

export function countOutcomes(rows: readonly PlannedRow[]): ImportReport['counts'] {
  const counts: Partial<ImportReport['counts']> = countBy(rows, ({ outcome }) => outcome);
  return { create: 0, update: 0, unchanged: 0, skip: 0, error: 0, ...counts };
}

/** Counts the rows of each name that is not simply the name of a record. */
export function countRowsByName(rows: readonly PlannedRow[]): Map<NameEntry, number> {
  const rowCountByEntry = new Map<NameEntry, number>();
  for (const { names = [] } of rows) {
    for (const entry of names) {
      if (entry.resolution === 'known') continue;
      rowCountByEntry.set(entry, (rowCountByEntry.get(entry) ?? 0) + 1);
    }
  }
  return rowCountByEntry;
}

/**
 * Lists the spellings to remember. That of a new record is among them, so that the same sheet still
 * finds the record after staff have renamed it.
 */
export function listNewAliases(rows: readonly PlannedRow[]): NameAlias[] {
  const entries = countRowsByName(rows.filter(({ outcome }) => outcome !== 'error')).keys();
  return [...entries].flatMap(({ kind, name, id, resolution }) =>
    id === null || resolution === 'remembered'
      ? []
      : { kind, nameKey: getNameKey(name), recordId: id },
  );
}

/** Returns a function that formats a planned row. Equal messages are translated once. */
export function createRowFormatter(
  columns: ColumnMapping,
  t: Translate,
  formatDate: FormatDate,
): (row: PlannedRow) => ImportRow {
  const sentenceByMessage = new Map<string, string>();

  function translateMessage({ key, field, kickoffAt, fieldErrors, ...params }: RowMessage): string {
    const replace = {
      ...params,
      field: field && t(`importing.fields.${field}`),
      kickoff: kickoffAt && formatDate(kickoffAt, 'dateTime'),
      reason: field && fieldErrors && translateFieldErrors(fieldErrors, t)[field],
    };
    const lacksColumn = key === 'blankCell' && !columns[field as ImportField];
    return t(`importing.messages.${lacksColumn ? 'missingColumn' : key}`, { replace });
  }

  function formatMessage(message: RowMessage): string {
    const cacheKey = JSON.stringify(message);
    const sentence = sentenceByMessage.get(cacheKey) ?? translateMessage(message);
    sentenceByMessage.set(cacheKey, sentence);
    return sentence;
  }

  return ({ line, outcome, values, problem, notes, changes, decisions }) => ({
    line,
    outcome,
    values,
    problem: problem && formatMessage(problem),
    notes: notes?.length ? notes.map(formatMessage) : undefined,
    changes,
    decisions,
  });
}
