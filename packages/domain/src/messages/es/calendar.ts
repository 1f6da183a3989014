import type { TranslatedCatalog } from '../en';

export const calendar: TranslatedCatalog['calendar'] = {
  views: { month: 'Mes', week: 'Semana', day: 'Día' },
  previous: { month: 'Mes anterior', week: 'Semana anterior', day: 'Día anterior' },
  next: { month: 'Mes siguiente', week: 'Semana siguiente', day: 'Día siguiente' },
  weekTitle: '{{first}} – {{last}}',
  today: 'Hoy',
  availability: 'Disponibilidad',
  matchCount_zero: 'Sin partidos',
  matchCount_one: '{{count}} partido',
  matchCount_other: '{{count}} partidos',
  emptyDay: 'No hay partidos este día. Aquí aparecen los que aceptes.',
};
