import type { TranslatedCatalog } from '../en';

export const lists: TranslatedCatalog['lists'] = {
  and: '{{items}} y {{lastItem}}',
  andBeforeVowelI: '{{items}} e {{lastItem}}',
};
