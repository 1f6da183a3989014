import { sumBy } from 'es-toolkit/math';
import { splitNameWords } from '../cells/text';

/** Words that say what kind of record it is, and not which one. */
const GENERIC_WORDS = new Set(
  `the de del la le of fc afc cf sc ac as fk sk sv if il cd ud club stadium stadion estadio stade
  stadio arena ground`.split(/\s+/),
);
/** These tell "Abbey Lane" from "Abbey Road", but sharing one is no resemblance. */
const VENUE_WORDS = new Set(['park', 'road', 'lane', 'street', 'field']);
const MIN_SUGGESTION_SIMILARITY = 0.4;
const MAX_SUGGESTION_COUNT = 3;
/** A prefix that more records share, such as that of "United", distinguishes none of them. */
const MAX_RECORDS_PER_PREFIX = 50;
const PREFIX_LENGTH = 2;
const MAX_ABBREVIATION_LENGTH = 5;

function listDistinctiveWords(name: string): string[] {
  const words = splitNameWords(name);
  const distinctiveWords = words.filter((word) => !GENERIC_WORDS.has(word));
  return distinctiveWords.length > 0 ? distinctiveWords : words;
}

/** Whether `word` is `fullWord` with letters left out, as "man", "utd" and "nottham" are. */
function isContraction(word: string, fullWord: string): boolean {
  if (word.length < 3 || word[0] !== fullWord[0] || /\d/.test(word + fullWord)) return false;
  let index = 0;
  for (const character of fullWord) if (character === word[index]) index += 1;
  return index === word.length;
}

/** Whether the words differ in one letter, or in two neighbouring ones. */
function isMisspelling(first: string, second: string): boolean {
  if (first.length !== second.length || first.length < 5 || /\d/.test(first)) return false;
  const index = first.split('').findIndex((character, position) => character !== second[position]);
  return first.slice(index + 2) === second.slice(index + 2);
}

/** Whether `word` joins the beginnings of the first of `words`, as "amex" and "qpr" do. */
function isAbbreviation(word: string, [firstWord, ...otherWords]: readonly string[]): boolean {
  if (word === '') return true;
  return [1, 2].some(
    (length) =>
      firstWord?.startsWith(word.slice(0, length)) &&
      isAbbreviation(word.slice(length), otherWords),
  );
}

function hasCounterpart(word: string, otherWords: readonly string[]): boolean {
  const canAbbreviate = word.length <= MAX_ABBREVIATION_LENGTH && /^\D{3,}$/.test(word);
  return otherWords.some(
    (otherWord, index) =>
      word === otherWord ||
      isContraction(word, otherWord) ||
      isContraction(otherWord, word) ||
      isMisspelling(word, otherWord) ||
      (canAbbreviate && isAbbreviation(word, otherWords.slice(index))),
  );
}

function getCoverage(words: readonly string[], otherWords: readonly string[]): number {
  return sumBy(words, (word) => Number(hasCounterpart(word, otherWords))) / (words.length || 1);
}

/** Whether one name holds every distinctive word of the other, and both have the same numbers. */
export function isNameVariant(firstName: string, secondName: string): boolean {
  const [first, second] = [listDistinctiveWords(firstName), listDistinctiveWords(secondName)];
  const hasSameNumbers = firstName.replace(/\D/g, '') === secondName.replace(/\D/g, '');
  return hasSameNumbers && Math.max(getCoverage(first, second), getCoverage(second, first)) === 1;
}

/** Returns a function that lists the records whose name resembles a name, the closest first. */
export function createSimilarityIndex<NamedRecord extends { name: string }>(
  records: readonly NamedRecord[],
): (name: string) => NamedRecord[] {
  const listKeys = (words: string[]): string[] => [
    ...words,
    ...words.map((word) => word.slice(0, PREFIX_LENGTH)),
    words.map((word) => word[0]).join(''),
  ];
  const entriesByKey = new Map<string, { record: NamedRecord; words: string[] }[]>();
  for (const record of records) {
    const entry = { record, words: listDistinctiveWords(record.name) };
    for (const key of new Set(listKeys(entry.words))) {
      const entries = entriesByKey.get(key) ?? [];
      entries.push(entry);
      entriesByKey.set(key, entries);
    }
  }

  return (name) => {
    const words = listDistinctiveWords(name);
    const candidates = listKeys(words)
      .map((key) => entriesByKey.get(key) ?? [])
      .filter((entries) => entries.length <= MAX_RECORDS_PER_PREFIX);
    const properWords = words.filter((word) => !VENUE_WORDS.has(word));
    return [...new Set(candidates.flat())]
      .filter(
        (entry) =>
          getCoverage(properWords, entry.words) > 0 || getCoverage(entry.words, words) === 1,
      )
      .map((entry) => ({
        record: entry.record,
        similarity: (getCoverage(words, entry.words) + getCoverage(entry.words, words)) / 2,
      }))
      .filter(({ similarity }) => similarity >= MIN_SUGGESTION_SIMILARITY)
      .sort((first, second) => second.similarity - first.similarity)
      .slice(0, MAX_SUGGESTION_COUNT)
      .map(({ record }) => record);
  };
}
