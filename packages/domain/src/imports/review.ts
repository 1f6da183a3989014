import { IMPORT_FIELDS, type ColumnMapping, type ImportField, type ImportKind } from './fields';
import type { ImportName, ImportOptions, ImportReport, ImportRow } from './types';

/** Fields that cannot be mapped together, because they hold the same data. */
const EXCLUSIVE_FIELDS: Partial<Record<ImportField, ImportField[]>> = {
  teams: ['homeTeam', 'awayTeam'],
  homeTeam: ['teams'],
  awayTeam: ['teams'],
  location: ['lat', 'lng'],
};

/** Returns a mapping that states every field, so that the server guesses none of them anew. */
export function assignColumn(
  kind: ImportKind,
  columns: ColumnMapping,
  field: ImportField,
  header: string | null,
): ColumnMapping {
  const nextColumns: ColumnMapping = {};
  for (const otherField of IMPORT_FIELDS[kind]) {
    const isReplaced = header !== null && EXCLUSIVE_FIELDS[field]?.includes(otherField);
    const otherHeader = columns[otherField] ?? null;
    nextColumns[otherField] = isReplaced || otherHeader === header ? null : otherHeader;
  }
  return { ...nextColumns, [field]: header };
}

/** Whether the kick-offs cannot be read before staff have answered a question. */
export function hasOpenQuestion({ questions }: ImportReport, options: ImportOptions): boolean {
  return questions.some(({ option }) => option !== 'createHomeStadiums' && !options[option]);
}

/** In a list of teams or stadiums new names are expected, so only the doubtful ones are reviewed. */
export function listNamesToReview(kind: ImportKind, { names }: ImportReport): ImportName[] {
  return names.filter(
    (name) => name.kind !== kind || name.resolution !== 'create' || name.suggestions.length > 0,
  );
}

/** Lists the names that become new records by default although they resemble an existing one. */
export function listUnconfirmedNames(
  { names }: ImportReport,
  options: ImportOptions,
): ImportName[] {
  const choices = options.names ?? [];
  return names
    .filter(({ resolution, suggestions }) => resolution === 'create' && suggestions.length > 0)
    .filter(
      ({ kind, name }) => !choices.some((choice) => choice.kind === kind && choice.name === name),
    );
}

/** Whether a row without an error still needs review: it has a conflict, a choice or a note. */
export function needsCheck({ outcome, changes, decisions, notes }: ImportRow): boolean {
  const isConflict = outcome === 'skip' && changes !== undefined;
  return outcome !== 'error' && (isConflict || decisions !== undefined || notes !== undefined);
}
