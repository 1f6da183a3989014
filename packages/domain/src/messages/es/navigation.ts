import type { TranslatedCatalog } from '../en';

export const navigation: TranslatedCatalog['navigation'] = {
  tabs: {
    inbox: 'Bandeja',
    calendar: 'Calendario',
    history: 'Historial',
    statistics: 'Cifras',
    matches: 'Partidos',
    referees: 'Árbitros',
    catalog: 'Catálogo',
    profile: 'Perfil',
  },
  shortcuts: { board: 'Jornada', fairness: 'Equidad', sentAlerts: 'Avisos' },
  create: 'Crear',
  menuTitle: '¿Qué quieres hacer?',
  menu: {
    newMatch: { label: 'Nuevo partido', description: 'Añade un partido y su equipo arbitral' },
    appointRound: {
      label: 'Designar una jornada',
      description: 'Propón, ajusta y envía sus designaciones',
    },
    registerReferee: {
      label: 'Registrar árbitro',
      description: 'Recibe una invitación por correo',
    },
    sendAlert: { label: 'Enviar aviso', description: 'A todos los árbitros o a una categoría' },
    importFile: { label: 'Importar', description: 'Partidos, árbitros, estadios o equipos' },
    exportFile: { label: 'Exportar', description: 'Designaciones, árbitros o totales para pagos' },
  },
  notFound: {
    title: 'Aquí no hay nada',
    message: 'Puede que el enlace esté incompleto o ya no sirva.',
    action: 'Ir al inicio',
  },
  crash: {
    title: 'No se pudo mostrar esta pantalla',
    message: 'Todo lo que guardaste está a salvo.',
  },
};
