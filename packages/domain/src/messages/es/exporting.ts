import type { TranslatedCatalog } from '../en';

export const exporting: TranslatedCatalog['exporting'] = {
  screen: {
    title: 'Exportar',
    kind: 'Qué exportar',
    format: 'Tipo de archivo',
    exportTable: 'Exportar archivo',
    exportPdf: 'Exportar PDF',
    done: 'Exportación lista',
  },
  kinds: {
    appointments: {
      name: 'Designaciones',
      description:
        'Cada partido con su equipo arbitral y sus respuestas. Puedes cambiar los partidos en el archivo y volver a importarlo.',
    },
    sheet: {
      name: 'Hoja para imprimir',
      description:
        'Un PDF con las designaciones de una jornada, para los clubes o para publicar. Lleva nombres, sin datos de contacto.',
    },
    referees: {
      name: 'Lista de árbitros',
      description:
        'Nombres, datos de contacto, licencias y categorías. Puedes cambiar el archivo y volver a importarlo.',
    },
    matchCounts: {
      name: 'Partidos por árbitro',
      description: 'Los partidos finalizados de cada árbitro por puesto, para tesorería.',
    },
  },
  formats: { xlsx: 'Excel', csv: 'CSV' },
  presets: {
    allDates: 'Todas las fechas',
    nextSevenDays: 'Próximos 7 días',
    thisMonth: 'Este mes',
    lastMonth: 'Mes pasado',
  },
  filters: {
    all: 'Sin filtrar',
    period: 'Periodo',
    firstDay: 'Primer día',
    lastDay: 'Último día',
    team: 'Equipo',
    roundExample: 'Todas, o una como 12',
    accounts: 'Cuentas',
    activeAccounts: 'Solo activas',
    allAccounts: 'También bajas',
  },
  columns: {
    response: '{{role}}: respuesta',
    account: 'Cuenta',
    assistant: 'Asistente',
    total: 'Total',
  },
  accounts: { active: 'Activa', inactive: 'De baja' },
  sheetNames: {
    appointments: 'Designaciones',
    referees: 'Árbitros',
    matchCounts: 'Partidos por árbitro',
    template: 'Plantilla',
  },
  matchCountsTitle: 'Partidos finalizados por árbitro: {{period}} ({{timeZone}})',
  competitionMatchCountsTitle:
    'Partidos finalizados por árbitro en {{competition}}: {{period}} ({{timeZone}})',
  periods: {
    between: 'del {{from}} al {{to}}',
    from: 'desde el {{from}}',
    until: 'hasta el {{to}}',
    all: 'todas las fechas',
  },
  sheet: {
    title: 'Designaciones',
    subtitle: '{{association}} · Zona horaria: {{timeZone}} · Emitido el {{now}}',
    kickoff: 'Inicio',
    match: 'Partido',
    unconfirmed: '{{name}} *',
    unfilled: 'Por designar',
    legend: '* Pendiente de aceptar',
    page: 'Página {{page}} de {{pageCount}}',
    empty: 'No hay partidos que mostrar.',
  },
};
