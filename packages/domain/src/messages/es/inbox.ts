import type { TranslatedCatalog } from '../en';

export const inbox: TranslatedCatalog['inbox'] = {
  pendingTitle: 'Esperan tu respuesta',
  emptyTitle: 'Sin designaciones pendientes',
  emptyMessage: 'Las nuevas designaciones aparecen aquí en cuanto se envían.',
  upcomingTitle: 'Próximos partidos',
  upcomingLink: 'Ver calendario',
  alertsTitle: 'Avisos sin leer',
  alertsLink: 'Ver todos',
  placeholderTitle: 'Nada seleccionado',
  placeholderMessage: 'Elige un partido para ver su estadio y su equipo arbitral.',
};
