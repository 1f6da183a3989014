import { deburr } from 'es-toolkit/string';

/** Counts Unicode code points; `String.length` counts a surrogate pair twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Returns the key under which identifiers that differ only in case or padding are equal. */
export function foldCase(text: string): string {
  return text.trim().normalize('NFC').toUpperCase().toLowerCase();
}

/** Removes case, accents and punctuation, and separates the remaining words by one space. */
export function normalizeSearchText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['’`]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(' ').filter(Boolean);
}

/** The predicate is true when every term of `query` is a substring of `text`, in any order. */
export function createSearchPredicate(query: string): (text: string) => boolean {
  const terms = splitSearchTerms(query);
  if (terms.length === 0) return () => true;
  return (text) => {
    const normalizedText = normalizeSearchText(text);
    return terms.every((term) => normalizedText.includes(term));
  };
}
