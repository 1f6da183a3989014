import { memoize } from 'es-toolkit/function';
import { parseCoordinate, splitCoordinatePair } from '../cells/coordinate-cell';
import { parseDateCell } from '../cells/date-cell';
import { splitTeams } from '../cells/teams-cell';
import { getNameKey, splitNameWords } from '../cells/text';
import { parseTimeCell } from '../cells/time-cell';
import {
  listMissingFields,
  type ColumnMapping,
  type ImportField,
  type ImportKind,
} from '../fields';
import type { FileColumn } from '../types';
import { parseSide } from './club-list';
import { HEADER_VOCABULARY, UNRELATED_WORDS, type HeaderTerms } from './header-vocabulary';

export const SCORES = { specific: 500, general: 400, partial: 300, content: 200, headerOnly: 100 };
const REQUIRED_FIELD_WEIGHT = 10;

interface Term {
  field: ImportField;
  key: string;
  /** The words of the term between spaces, for a search on word boundaries. */
  phrase: string;
  score: number;
}

interface FieldScore {
  field: ImportField;
  score: number;
}

const hasLetter = (text: string): boolean => /\p{L}/u.test(text);
const isName = (text: string): boolean =>
  hasLetter(text) && !/^https?:/i.test(text) && parseSide(text) === undefined;

const CONTENT_TESTS: Partial<Record<ImportField, (text: string) => boolean>> = {
  date: (text) => parseDateCell(text) !== null,
  time: (text) => parseTimeCell(text) !== null,
  teams: (text) => splitTeams(text) !== null,
  homeTeam: isName,
  awayTeam: isName,
  stadium: isName,
  name: hasLetter,
  city: hasLetter,
  round: (text) => parseDateCell(text) === null,
  fixtureNo: (text) => /\d/.test(text) && !/ \D+ /.test(text),
  email: (text) => /^\S+@\S+$/.test(text),
  phone: (text) => /\d{2}/.test(text) && !text.includes('@'),
  // "Licence expiry" holds dates, and "Licence status" words.
  licenceNo: (text) => /\d/.test(text) && !/^\d{1,4}([./-])\d\d?\1\d{2,4}$/.test(text),
  location: (text) =>
    splitCoordinatePair(text)?.every((part) => parseCoordinate(part, 180) !== null) ?? false,
};

/** Content that identifies its field under any header. A bare number identifies nothing. */
const DISTINCTIVE_PATTERNS: Partial<Record<ImportField, RegExp>> = {
  date: /\d\D+\d+\D+\d|\p{L}/u,
  time: /^\d{1,2}[:h][0-5][05]/,
  teams: / vs?\.? /i,
  email: /@/,
};

/** Their headers have other meanings too, so the content has to confirm them. */
const CONFIRMED_FIELDS: ImportField[] = ['teams', 'location', 'round', 'stadium'];

const listTerms = memoize((kind: ImportKind): Term[] => {
  const entries = Object.entries(HEADER_VOCABULARY[kind]) as [ImportField, HeaderTerms][];
  return entries.flatMap(([field, terms]) =>
    (['specific', 'general'] as const).flatMap((tier) =>
      (terms[tier]?.split(',') ?? []).map((term, index) => ({
        field,
        key: getNameKey(term),
        phrase: ` ${splitNameWords(term).join(' ')} `,
        score: SCORES[tier] + 1 / (index + 2),
      })),
    ),
  );
});

/** Scores each field of `kind` that `header` can mean. */
export function scoreHeader(kind: ImportKind, header: string): FieldScore[] {
  const key = getNameKey(header.replace(/ ?[([][^([]*[)\]]$/, ''));
  const exactTerms = listTerms(kind).filter((term) => term.key === key);
  if (exactTerms.length > 0) return exactTerms;

  const words = splitNameWords(header.replace(/(?<=\p{Ll})(?=[\p{Lu}\d])/gu, ' '));
  if (words.length > 5 || words.some((word) => UNRELATED_WORDS.has(word))) return [];
  const phrase = ` ${words.join(' ')} `;
  return listTerms(kind)
    .filter((term) => term.score > SCORES.specific || /\d/.test(term.key))
    .filter((term) => phrase.includes(term.phrase))
    .map((term) => ({
      field: term.field,
      // The last word is the subject of "Venue city" and "Home stadium".
      score:
        SCORES.partial + term.phrase.length / phrase.length + Number(phrase.endsWith(term.phrase)),
    }));
}

function isTypicalContent({ samples }: FileColumn, test: (text: string) => boolean): boolean {
  return samples.length > 0 && samples.filter(test).length >= samples.length / 2;
}

function scoreColumn(kind: ImportKind, column: FileColumn): FieldScore[] {
  const headerScores = scoreHeader(kind, column.header).flatMap(({ field, score }) => {
    if (isTypicalContent(column, CONTENT_TESTS[field] ?? Boolean)) return { field, score };
    const needsContent = CONFIRMED_FIELDS.includes(field) && column.samples.length > 0;
    return score < SCORES.specific || needsContent ? [] : { field, score: SCORES.headerOnly };
  });
  if (splitNameWords(column.header).some((word) => UNRELATED_WORDS.has(word))) return headerScores;

  const patterns = Object.entries(DISTINCTIVE_PATTERNS) as [ImportField, RegExp][];
  const contentScores = patterns
    .filter(([field]) => field in HEADER_VOCABULARY[kind])
    .filter(([field, pattern]) =>
      isTypicalContent(column, (text) => pattern.test(text) && !!CONTENT_TESTS[field]?.(text)),
    )
    .map(([field]) => ({ field, score: SCORES.content }));
  return [...headerScores, ...contentScores];
}

/** Where the columns have no headers, the first two adjacent ones with names hold the teams. */
function guessUnnamedTeamColumns(
  fileColumns: readonly FileColumn[],
  columns: ColumnMapping,
): ColumnMapping {
  if ('homeTeam' in columns || 'awayTeam' in columns || columns.teams) return {};
  const isCandidate = (column: FileColumn | undefined): boolean =>
    column !== undefined &&
    /^#\d+$/.test(column.header) &&
    !Object.values(columns).includes(column.header) &&
    isTypicalContent(column, isName);
  const index = fileColumns.findIndex(
    (column, position) => isCandidate(column) && isCandidate(fileColumns[position + 1]),
  );
  if (index === -1) return {};
  return { homeTeam: fileColumns[index]?.header, awayTeam: fileColumns[index + 1]?.header };
}

/**
 * Completes `chosenColumns` with the best remaining column for each other field.
 * `totalScore` tells how well the columns suit `kind`.
 */
export function guessColumns(
  kind: ImportKind,
  fileColumns: readonly FileColumn[],
  chosenColumns: ColumnMapping = {},
): { columns: ColumnMapping; totalScore: number } {
  const candidates = fileColumns
    .flatMap((column) => scoreColumn(kind, column).map((match) => ({ ...match, ...column })))
    .sort((first, second) => second.score - first.score);

  const columns = { ...chosenColumns };
  const requiredFields = listMissingFields(kind, {});
  let totalScore = 0;
  for (const { field, header, score } of candidates) {
    if (field in columns || Object.values(columns).includes(header)) continue;
    if (chosenColumns.teams && (field === 'homeTeam' || field === 'awayTeam')) continue;
    columns[field] = header;
    totalScore += requiredFields.includes(field) ? REQUIRED_FIELD_WEIGHT * score : score;
  }
  if (kind === 'fixtures') Object.assign(columns, guessUnnamedTeamColumns(fileColumns, columns));
  if (columns.homeTeam && columns.awayTeam) delete columns.teams;
  return { columns, totalScore };
}
