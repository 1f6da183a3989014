import type { TranslatedCatalog } from '../en';

export const history: TranslatedCatalog['history'] = {
  roleGroups: { main: 'Árbitro principal', assistant: 'Asistente', fourth: 'Cuarto árbitro' },
  filters: {
    role: 'Puesto',
    allRoles: 'Todos los puestos',
    competition: 'Competición',
    allCompetitions: 'Todas las competiciones',
    year: 'Año',
    allYears: 'Todos los años',
    clear: 'Quitar filtros',
  },
  emptyTitle: 'Aún no hay historial',
  emptyMessage: 'Aquí aparecen los partidos ya jugados y las designaciones que quedan sin efecto.',
  noResultsTitle: 'Sin resultados con estos filtros',
  noResultsMessage: 'Prueba con otro puesto, competición o año.',
};
