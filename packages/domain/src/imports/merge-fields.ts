import type { PlannedRow, RowBase } from './planned-row';
import type { ConflictReason, FieldChange, ImportHistory, ValueField } from './types';

/** The fields of a record that imports write, each as text. */
export type FieldValues<Field extends ValueField> = Record<Field, string | null>;

export interface FieldMerge<Field extends ValueField> {
  /** The values to write. */
  patch: Partial<Record<Field, string>>;
  changes: FieldChange[];
  /** Whether some field conflicts, be it kept or overwritten. */
  hasConflict: boolean;
  /** Absent when the stored history stays as it is. */
  history?: ImportHistory;
}

const MAX_HISTORY_LENGTH = 10;

export function startHistory<Field extends ValueField>(
  recordId: string,
  values: FieldValues<Field>,
): ImportHistory {
  const fieldValues: ImportHistory['fieldValues'] = {};
  for (const field of Object.keys(values) as Field[]) fieldValues[field] = [values[field]];
  return { recordId, fieldValues };
}

function findConflict(
  importedValues: readonly (string | null)[],
  storedValue: string | null,
  fileValue: string,
): ConflictReason | undefined {
  if (importedValues.at(-1) !== storedValue) return 'editedByHand';
  return importedValues.includes(fileValue) ? 'olderValue' : undefined;
}

/**
 * A three-way merge of a row into a record, with the last import as the base. An absent file value
 * changes nothing. A conflicting one is applied only with `overwritesConflicts`.
 */
export function mergeFields<Field extends ValueField>(
  stored: { id: string; values: FieldValues<Field>; history: ImportHistory | undefined },
  fileValues: Partial<Record<NoInfer<Field>, string>>,
  overwritesConflicts: boolean,
): FieldMerge<Field> {
  const merge: FieldMerge<Field> = { patch: {}, changes: [], hasConflict: false };
  let history = stored.history ?? startHistory(stored.id, stored.values);

  for (const field of Object.keys(stored.values) as Field[]) {
    const storedValue = stored.values[field];
    const fileValue = fileValues[field];
    if (fileValue === undefined) continue;
    const importedValues = history.fieldValues[field] ?? [storedValue];

    if (fileValue !== storedValue) {
      const conflict = findConflict(importedValues, storedValue, fileValue);
      if (conflict) merge.hasConflict = true;
      if (conflict && !overwritesConflicts) {
        merge.changes.push({ field, storedValue, fileValue, conflict });
        continue;
      }
      merge.changes.push({ field, storedValue, fileValue });
      merge.patch[field] = fileValue;
    }
    if (importedValues.at(-1) !== fileValue) {
      const nextValues = [...importedValues, fileValue].slice(-MAX_HISTORY_LENGTH);
      history = { ...history, fieldValues: { ...history.fieldValues, [field]: nextValues } };
    }
  }
  return history === stored.history ? merge : { ...merge, history };
}

/** Returns the row for a stored record. `write` is dropped when the merge changes nothing. */
export function planMergedRow<Field extends ValueField, Write>(
  { line, values, names }: RowBase,
  { patch, changes, hasConflict, history }: FieldMerge<Field>,
  write: Write,
): PlannedRow<Write> {
  if (changes.length === 0) return { line, outcome: 'unchanged', values, names, history };
  const conflict = changes.find((change) => change.conflict)?.conflict;
  const isUpdate = Object.keys(patch).length > 0;
  return {
    line,
    outcome: isUpdate ? 'update' : 'skip',
    values,
    names,
    history,
    changes,
    problem: conflict && { key: conflict === 'olderValue' ? conflict : 'editedByHand' },
    decisions: hasConflict ? ['overwrite'] : undefined,
    write: isUpdate ? write : undefined,
  };
}

/** Replaces the record ids in `changes` by the names that `findName` returns for them. */
export function labelChanges(
  changes: readonly FieldChange[],
  findName: (id: string) => string | undefined,
): FieldChange[] {
  return changes.map((change) => ({
    ...change,
    storedValue: change.storedValue && (findName(change.storedValue) ?? change.storedValue),
    fileValue: findName(change.fileValue) ?? change.fileValue,
  }));
}
