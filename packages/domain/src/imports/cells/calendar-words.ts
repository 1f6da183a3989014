import { once } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';
import { normalizeSearchText } from '../../common/text';

const LOCALES = 'en-GB en-US es pt fr it de de-AT nl nb sv da fi pl cs hr ro tr'.split(' ');
const NAME_STYLES = ['long', 'short'] as const;
/** Abbreviations that people use and the locale data lacks, ordinal suffixes and prepositions. */
const OTHER_FILLER_WORDS = 'tues weds thur thurs st nd rd th er o of de del den le el r'.split(' ');

function listWords(formatter: Intl.DateTimeFormat, date: number, type: string): string[] {
  const part = formatter.formatToParts(date).find((candidate) => candidate.type === type);
  return normalizeSearchText(part?.value ?? '').match(/\p{L}+/gu) ?? [];
}

/** A word that means different months in two languages, such as "listopad", maps to null. */
const getMonthByWord = once(() => {
  const monthByWord = new Map<string, number | null>();
  const formatters = LOCALES.flatMap((locale) =>
    NAME_STYLES.map(
      (month) => new Intl.DateTimeFormat(locale, { day: 'numeric', month, timeZone: 'UTC' }),
    ),
  );
  for (const month of range(1, 13)) {
    const date = Date.UTC(2001, month - 1, 15);
    for (const word of formatters.flatMap((formatter) => listWords(formatter, date, 'month'))) {
      const isAmbiguous = monthByWord.has(word) && monthByWord.get(word) !== month;
      monthByWord.set(word, isAmbiguous ? null : month);
    }
  }
  return monthByWord;
});

const getFillerWords = once(() => {
  const formatters = LOCALES.flatMap((locale) =>
    NAME_STYLES.map((weekday) => new Intl.DateTimeFormat(locale, { weekday, timeZone: 'UTC' })),
  );
  const weekdayWords = formatters.flatMap((formatter) =>
    range(1, 8).flatMap((day) => listWords(formatter, Date.UTC(2001, 0, day), 'weekday')),
  );
  return new Set([...weekdayWords, ...OTHER_FILLER_WORDS]);
});

/** Returns the month from 1 to 12 that a lower-case, unaccented `word` names. */
export function findMonth(word: string): number | undefined {
  return getMonthByWord().get(word) ?? undefined;
}

/** Whether `word` can stand in a date without changing it, as a weekday can. */
export function isDateFillerWord(word: string): boolean {
  return getFillerWords().has(word);
}
