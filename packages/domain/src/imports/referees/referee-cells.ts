import type { CatalogRecord } from '../../catalog/types';
import { normalizeSearchText } from '../../common/text';
import { CATEGORIES, DUTIES, type Category, type Duty } from '../../users/types';
import type { ColumnMapping } from '../fields';
import { NameResolver, type NameSettings } from '../names/name-resolver';
import type { RowCells } from '../table/source-table';

const CATEGORY_WORDS: Record<Category, string> = {
  fifa: 'fifa international internacional internazionale',
  first: 'first 1 1st 1a i primera primeira premiere prima erste eerste',
  second: 'second 2 2nd 2a ii segunda deuxieme seconda zweite tweede',
  regional: 'regional regionale regionaal regionalna',
};
const CATEGORY_NOUNS = ['', 'category', 'cat', 'categoria', 'categorie', 'kategorie'];

const ASSISTANT_PATTERN =
  /(arbitr[eo] |schiedsrichter ?)?ass?ist[ae]nt\w*( referee| scheidsrechter)?|linesman|\bar\b/g;
const REFEREE_PATTERN = /referee|main|arbitr|schiedsrichter|scheidsrechter|dommer|domare|sedzia/;

/** Staff map a category of their own, such as "Level 4", as they map an unknown team. */
export function createCategoryResolver(settings: NameSettings): NameResolver<CatalogRecord> {
  const records = CATEGORIES.map((id) => ({ id, name: id, archived: false }));
  return new NameResolver<CatalogRecord>('categories', records, settings, {
    listOtherNames: ({ id }) =>
      CATEGORY_WORDS[id as Category]
        .split(' ')
        .flatMap((word) => CATEGORY_NOUNS.flatMap((noun) => [noun + word, word + noun])),
  });
}

/** Returns an empty list when `text` names no duty. */
export function parseDuties(text: string): Duty[] {
  // The separators tell "Assistant, Referee" from "Assistant referee".
  const plainText = text
    .split(/[,;/&+]/)
    .map(normalizeSearchText)
    .join();
  if (/^(both|all|any|ambos|beide)$/.test(plainText)) return [...DUTIES];
  const otherText = plainText.replace(ASSISTANT_PATTERN, '');
  return DUTIES.filter((duty) =>
    duty === 'assistant' ? otherText !== plainText : REFEREE_PATTERN.test(otherText),
  );
}

/**
 * Joins a name from one column or several. Beside "Vorname" or "Apellidos", the column "Name" or
 * "Nombre" holds the other part of the name and not the whole.
 */
export function readFullName(cells: RowCells): string | undefined {
  const { fullName, firstName, middleName, lastName, secondLastName } = cells;
  const namePart = firstName ?? lastName;
  const isWholeName =
    fullName !== namePart && namePart !== undefined && ` ${fullName} `.includes(` ${namePart} `);
  if (!namePart || (fullName && (isWholeName || (firstName && lastName)))) return fullName;
  return [firstName ?? fullName, middleName, lastName ?? fullName, secondLastName]
    .filter(Boolean)
    .join(' ');
}

/** Whether the file splits names into parts, and the row lacks the first name or the last. */
export function hasPartialName(cells: RowCells, columns: ColumnMapping): boolean {
  const partCount = [cells.fullName, cells.firstName, cells.lastName].filter(Boolean).length;
  return Boolean(columns.firstName ?? columns.lastName) && partCount < 2;
}
