import type { TranslatedCatalog } from '../en';

export const sentAlerts: TranslatedCatalog['sentAlerts'] = {
  listTitle: 'Avisos enviados',
  title: 'Aviso',
  send: 'Enviar aviso',
  emptyTitle: 'Aún no hay avisos enviados',
  emptyMessage:
    'Comunica algo importante a todos los árbitros, o a una categoría, y mira quién lo ha leído.',
  placeholderTitle: 'Elige un aviso',
  placeholderMessage: 'Mira quién lo ha leído y quién no.',
  audiences: {
    all: 'Todos los árbitros',
    fifa: 'Árbitros FIFA',
    first: 'Árbitros de Primera',
    second: 'Árbitros de Segunda',
    regional: 'Árbitros regionales',
  },
  readCount: 'Leído por {{readCount, number}} de {{recipientCount, number}}',
  sentBy: 'Enviado por {{name}}',
  recipients: {
    search: 'Buscar destinatarios',
    filters: { all: 'Todos', unread: 'Sin leer', read: 'Leído' },
    readAt: 'Leído el {{date}}',
    unread: 'Sin leer',
    noResults: 'Nadie de esta lista coincide con la búsqueda.',
    empty: {
      all: 'No había árbitros en activo en este grupo.',
      unread: 'Todo el mundo lo ha leído.',
      read: 'Aún no lo ha leído nadie.',
    },
  },
  form: {
    title: 'Título',
    body: 'Mensaje',
    audience: 'Destinatarios',
    preview: 'Así lo verán los árbitros',
    previewTitle: 'Tu título',
    previewBody: 'Tu mensaje aparece aquí.',
    previewTime: 'ahora mismo',
    emptyAudience: 'No hay árbitros en activo en este grupo',
    review: 'Revisar y enviar',
  },
  confirmation: {
    title: '¿Enviar este aviso?',
    message: 'Sale de inmediato, en la app y por correo, y no se puede editar ni retirar.',
    send: 'Enviar ahora',
    done_one: 'Aviso enviado a {{count, number}} árbitro',
    done_other: 'Aviso enviado a {{count, number}} árbitros',
  },
};
