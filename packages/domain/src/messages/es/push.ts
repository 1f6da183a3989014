import type { TranslatedCatalog } from '../en';

export const push: TranslatedCatalog['push'] = {
  titles: {
    offer: 'Nueva designación',
    nudge: 'Tu plazo para responder vence pronto',
    confirmation: 'Tu designación',
    reminder: 'Recordatorio de partido',
    kickoff_changed: 'Nuevo horario',
    details_changed: 'Partido actualizado',
    withdrawn: 'Designación retirada',
    released: 'Relevo concedido',
    release_refused: 'Relevo denegado: tu designación sigue en pie',
    cancelled: 'Partido cancelado',
    postponed: 'Partido aplazado',
    corrected: 'Equipo arbitral corregido',
    declined: '{{name}} rechazó la designación',
    expired: '{{name}} no respondió a tiempo',
    release_requested: '{{name}} pide el relevo',
  },
  body: '{{homeTeam}} vs. {{awayTeam}} · {{kickoff}} · {{stadium}} · {{role}}',
  offerSummary: '{{count}} nuevas designaciones',
  updateSummary: '{{count}} novedades',
  updateLine: '{{title}} · {{homeTeam}} vs. {{awayTeam}}',
  channels: { appointments: 'Designaciones y avisos', reminders: 'Recordatorios de partidos' },
  permission: {
    title: 'Notificaciones desactivadas',
    message: 'Actívalas para enterarte al momento de las designaciones y los cambios.',
    action: 'Abrir ajustes',
    instructionsTitle: 'Permitir notificaciones',
    instructions:
      'Abre los ajustes del sitio, junto a la barra de direcciones del navegador, y permite las notificaciones. En un iPhone o iPad, añade antes Centrespot a la pantalla de inicio.',
  },
};
