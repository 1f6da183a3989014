import { normalizeSearchText } from '../../common/text';

/** Above the limit of every field, so a truncated cell is still refused as too long. */
const MAX_CELL_LENGTH = 600;

/** Format characters, except the two joiners, which Persian spelling and emoji need. */
const INVISIBLE_PATTERN = /(?![\u200c\u200d])[\p{Cf}\p{Cs}]/gu;
const WHITESPACE_PATTERN = /[\s\p{Cc}]+/gu;
const CLEAN_ASCII_PATTERN = /^[!-&(-~][!-~]*( [!-~]+)*$/;
/** The apostrophe with which a CSV export keeps a cell from being read as a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?='*[=+\-@])/;
/** `="007"`, with which other systems keep leading zeros. */
const TEXT_FORMULA_PATTERN = /^="(.*)"$/;
const EMPTY_VALUE_PATTERN =
  /^([-–—?.]+|n\/a|N\/A|null|NULL|NaN|nan|None|#N\/A|#(REF|VALUE|DIV\/0|NUM|NULL)!|#NAME\?)$/;

const EXPONENT_PATTERN = /^(\d)(?:[.,](\d+))?e\+(\d{1,2})$/i;
/** The significant digits that a spreadsheet keeps in exponent notation. */
const DISPLAYED_DIGIT_COUNT = 6;

const ROUND_WORDS =
  'match ?(?:day|week)|game ?week|week|jornada|fecha|rodada|journ[ée]e|giornata|spieltag|runde|ronde|kolejka|kolo';
const NUMBERED_ROUND_PATTERN = new RegExp(
  String.raw`^(?:(?:round|rd|md|gw|${ROUND_WORDS})?[ .]*0*(\d{1,4})\.?|0*(\d{1,4})\D{0,3} (?:${ROUND_WORDS}))$`,
  'i',
);

const UNDECIDED_KEYS = new Set(
  `tbc, tba, tbd, to be confirmed, to be announced, to be decided, to be determined, unknown,
  a confirmar, por confirmar, por definir, a definir, por determinar, a determinar, a confirmer,
  a determiner, da definire, da destinarsi, offen, nn, nnb, ntb, ikke fastsatt, do ustalenia`
    .split(',')
    .map(getNameKey),
);

/** Returns the text that a person sees in a cell, or an empty string for a no-value marker. */
export function cleanCell(rawText: string): string {
  const shortText = rawText.trim().slice(0, MAX_CELL_LENGTH);
  const text = CLEAN_ASCII_PATTERN.test(shortText)
    ? shortText
    : shortText
        .normalize('NFC')
        .replace(INVISIBLE_PATTERN, '')
        .replace(WHITESPACE_PATTERN, ' ')
        .trim()
        .replace(FORMULA_ESCAPE_PATTERN, '');
  return EMPTY_VALUE_PATTERN.test(text) ? '' : text.replace(TEXT_FORMULA_PATTERN, '$1');
}

export function splitNameWords(name: string): string[] {
  return normalizeSearchText(name.normalize('NFKC'))
    .split(' ')
    .filter((word) => word !== '' && word !== 'and');
}

/**
 * Returns the key under which names that differ in case, accents or punctuation are equal.
 * Only a space between digits is kept, because "Pitch 1.1" is not "Pitch 11".
 */
export function getNameKey(name: string): string {
  const key = splitNameWords(name)
    .join(' ')
    .replace(/(?<!\d) | (?!\d)/g, '');
  return key || name;
}

/** Whether `text` is a form of "to be confirmed". */
export function isUndecided(text: string): boolean {
  return UNDECIDED_KEYS.has(getNameKey(text));
}

/** Restores a whole number that a tool wrote as `12.0` or `1.2E+01`. Other text is unchanged. */
export function normalizeWholeNumber(text: string): string {
  const plainText = text.normalize('NFKC');
  const [, digit, fraction = '', exponent] = EXPONENT_PATTERN.exec(plainText) ?? [];
  if (digit && (fraction.length >= Number(exponent) || Number(exponent) < DISPLAYED_DIGIT_COUNT)) {
    return String(Number(`${digit}.${fraction}e${exponent}`));
  }
  return /^(\d+)(?:[.,]0{1,2})?$/.exec(plainText)?.[1] ?? text;
}

/** Whether a result of `normalizeWholeNumber` has lost its last digits, as `9.91202E+10` has. */
export function isShortenedNumber(text = ''): boolean {
  return EXPONENT_PATTERN.test(text);
}

/** Returns the number of "Round 3", "Jornada 3" or "3. Spieltag", and any other round as it is. */
export function normalizeRound(text: string): string {
  const match = NUMBERED_ROUND_PATTERN.exec(normalizeWholeNumber(text));
  return match?.[1] ?? match?.[2] ?? text;
}
