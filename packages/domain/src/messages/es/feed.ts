import type { TranslatedCatalog } from '../en';

export const feed: TranslatedCatalog['feed'] = {
  calendarName: 'Partidos de Centrespot',
  summary: '{{fixture}} ({{role}})',
};
