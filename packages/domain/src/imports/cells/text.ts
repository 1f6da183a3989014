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

/** Removes the `.0` that data tools append to whole numbers. */
export function trimZeroFraction(text: string): string {
  return text.replace(/^(\d+)[.,]0{1,2}$/, '$1');
}

/** Returns the number of "Round 3", "Jornada 3" or "3. Spieltag", and any other round as it is. */
export function normalizeRound(text: string): string {
  const match = NUMBERED_ROUND_PATTERN.exec(trimZeroFraction(text));
  return match?.[1] ?? match?.[2] ?? text;
}
