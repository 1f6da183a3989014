import type { Translate } from './translator';

/** Matches "Inés" and "Hidalgo", but not the diphthong of "Hierro". */
const INITIAL_VOWEL_I_PATTERN = /^h?[ií](?![aeou])/i;

/** Joins `items` as "A, B and C". Hermes lacks Intl.ListFormat. */
export function formatList(items: readonly string[], t: Translate): string {
  const lastItem = items.at(-1) ?? '';
  if (items.length <= 1) return lastItem;
  const key = INITIAL_VOWEL_I_PATTERN.test(lastItem) ? 'lists.andBeforeVowelI' : 'lists.and';
  return t(key, { items: items.slice(0, -1).join(', '), lastItem });
}
