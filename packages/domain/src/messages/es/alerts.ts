import type { TranslatedCatalog } from '../en';

export const alerts: TranslatedCatalog['alerts'] = {
  title: 'Avisos',
  bell_zero: 'Avisos',
  bell_one: 'Avisos, {{count}} sin leer',
  bell_other: 'Avisos, {{count}} sin leer',
  unreadCount_zero: 'Todo leído',
  unreadCount_one: '{{count}} sin leer',
  unreadCount_other: '{{count}} sin leer',
  markAllRead: 'Marcar como leídos',
  emptyTitle: 'No hay avisos',
  emptyMessage: 'Aquí aparecen los mensajes del comité de árbitros.',
};
