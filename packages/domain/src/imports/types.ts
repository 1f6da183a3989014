import type { CatalogKind } from '../catalog/types';
import type { CrewWarning } from '../eligibility/types';
import type { ColumnMapping, ImportField } from './fields';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Which time of a cell such as `20:00 (21:00)` is the kick-off. */
export const TIME_CHOICES = ['first', 'second'] as const;
export type TimeChoice = (typeof TIME_CHOICES)[number];

export const ROW_OUTCOMES = ['create', 'update', 'unchanged', 'skip', 'error'] as const;
export type RowOutcome = (typeof ROW_OUTCOMES)[number];

/** `overwrite` applies a row to the stored record; `create` adds it as another record. */
export const ROW_DECISIONS = ['overwrite', 'create'] as const;
export type RowDecision = (typeof ROW_DECISIONS)[number];

export const NAME_KINDS = ['competitions', 'teams', 'stadiums', 'categories'] as const;
export type NameKind = CatalogKind | 'categories';

export interface NameChoice {
  kind: NameKind;
  name: string;
  /** Null creates a record. */
  recordId: string | null;
}

export interface ImportOptions {
  dryRun?: boolean;
  sheet?: string;
  /** False reads the first row as data. */
  hasHeader?: boolean;
  columns?: ColumnMapping;
  /** The competition of every row that names no existing one. */
  competitionId?: string;
  timeZone?: string;
  dateOrder?: DateOrder;
  timeChoice?: TimeChoice;
  /** The year of the earliest match, for a file whose dates have none. */
  startYear?: number;
  createMissing?: boolean;
  /**
   * Gives each home team that has neither a venue nor a home stadium a stadium of its own.
   * For a file without a stadium column, the default is `createMissing`.
   */
  createHomeStadiums?: boolean;
  /** Saves the other rows when some have errors. */
  skipErrors?: boolean;
  /** Mails an invitation to each new referee. */
  invite?: boolean;
  overrideRefereeIds?: string[];
  names?: NameChoice[];
  decisions?: { line: number; decision: RowDecision }[];
}

export type ValueField = ImportField | 'kickoffAt';
export type RowValues = Partial<Record<ValueField, string | number>>;

export type ConflictReason = 'editedByHand' | 'olderValue' | 'notScheduled';

export interface FieldChange {
  field: ValueField;
  storedValue: string | null;
  fileValue: string;
  /** Present when the stored value is kept. */
  conflict?: ConflictReason;
}

export interface ImportRow {
  /** The line of a text file or the row of a sheet, from 1. */
  line: number;
  outcome: RowOutcome;
  values: RowValues;
  /** Why the row is an error, is skipped or is applied only in part. */
  problem?: string;
  /** What staff should check although the row is saved. */
  notes?: string[];
  changes?: FieldChange[];
  /** The decisions that `ImportOptions.decisions` accepts for this line. */
  decisions?: RowDecision[];
}

export type NameResolution =
  'known' | 'remembered' | 'chosen' | 'inferred' | 'create' | 'unknown' | 'ambiguous';

export interface NameOption {
  id: string;
  label: string;
}

/** A name in the file that is not the name of exactly one record. */
export interface ImportName {
  kind: NameKind;
  name: string;
  rowCount: number;
  resolution: NameResolution;
  /** The existing record that the name stands for. */
  record: NameOption | null;
  /** The likeliest records first. */
  suggestions: NameOption[];
}

/** An ambiguity of the whole file, named after the option that answers it. */
export interface ImportQuestion {
  option: 'dateOrder' | 'startYear' | 'timeChoice' | 'createHomeStadiums';
  line: number;
  example: string;
  /** Present when the rows were planned with the option on, be it by default. */
  isEnabled?: true;
}

export interface FileColumn {
  /** Unique within the file: a repeated or empty header is numbered. */
  header: string;
  samples: string[];
}

export interface FileLayout {
  /** Empty for a text file. */
  sheets: string[];
  sheet: string | null;
  hasHeader: boolean;
  fileColumns: FileColumn[];
  columns: ColumnMapping;
  /** Whether `columns` comes from an earlier import of a file with the same headers. */
  isRemembered: boolean;
}

export interface ImportReport {
  /** False for a dry run, and when errors prevented the import. */
  saved: boolean;
  rows: ImportRow[];
  counts: Record<RowOutcome, number>;
  layout: FileLayout;
  questions: ImportQuestion[];
  names: ImportName[];
  notifiedReferees: { refereeId: string; fullName: string }[];
  /** The warnings that the moved kick-offs raise, whether overridden or not. */
  warnings: CrewWarning[];
}

/** The columns that staff chose for files with the headers that `id` digests. */
export interface RememberedLayout {
  id: string;
  columns: ColumnMapping;
}

/** A spelling that stands for a record. It is ignored once the record has been deleted. */
export interface NameAlias {
  kind: NameKind;
  nameKey: string;
  recordId: string;
}

/** Per field, the values that imports gave a record, oldest first. */
export interface ImportHistory {
  recordId: string;
  fieldValues: Partial<Record<ValueField, (string | null)[]>>;
}
