import type { TranslatedCatalog } from '../en';

export const account: TranslatedCatalog['account'] = {
  title: 'Cuenta',
  language: {
    title: 'Idioma',
    device: 'El de este dispositivo',
    mailLanguage: 'Idioma de tus correos: {{language}}',
  },
  download: { title: 'Descargar mis datos', description: 'Todo lo que el comité guarda sobre ti' },
  devices: {
    title: 'Sesiones abiertas',
    description: 'Cierra la de un dispositivo perdido o antiguo',
    unnamed: 'Dispositivo sin nombre',
    current: 'Este dispositivo',
    lastUsed: 'Último uso: {{date}}',
    signOut: 'Cerrar sesión en {{name}}',
    empty: 'No hay sesiones abiertas.',
  },
};
