import type { TranslatedCatalog } from '../en';

export const profile: TranslatedCatalog['profile'] = {
  categoryPill: 'Categoría {{category}}',
  details: {
    title: 'Tus datos',
    licence: 'Número de licencia',
    email: 'Correo electrónico',
    phone: 'Teléfono',
  },
  phone: { title: 'Cambiar teléfono', done: 'Teléfono guardado' },
  email: {
    title: 'Cambiar correo',
    label: 'Nuevo correo electrónico',
    hint: 'Te enviamos un código para comprobar que es tuyo.',
    noCode: '¿No llega? Revisa la dirección y reenvíalo',
    codeHint: 'Enviado a {{email}}',
    done: 'Correo cambiado',
  },
  notifications: {
    title: 'Notificaciones',
    device: 'En este dispositivo',
    allowed: 'Notificaciones activadas',
    leadTime: 'Recordatorio antes del partido',
    leadHours: '{{hours}} h',
    both: 'Ambos',
    reminderMail: 'Recordatorios por correo',
    reminderMailHint: 'Las designaciones, los cambios y los avisos siempre llegan por correo.',
  },
  sharing: {
    title: 'Privacidad',
    phone: 'Compartir mi número con mi equipo arbitral',
    phoneHint: 'Quienes hayan aceptado pueden llamarte hasta que termine el partido.',
  },
  feed: {
    title: 'Suscripción de calendario',
    description: 'Consulta tus partidos en tu app de calendario',
    introduction:
      'Crea un enlace privado y suscríbete a él en el calendario de Apple, Google u Outlook.',
    enabled:
      'Tu suscripción está activa. Su enlace solo se muestra una vez. Uno nuevo anula el anterior.',
    create: 'Crear enlace',
    replace: 'Nuevo enlace',
    turnOff: 'Desactivar',
    turnedOff: 'Suscripción desactivada',
    warning:
      'Cualquiera con este enlace puede ver tus partidos. Cópialo ahora: solo se muestra una vez.',
    copy: 'Copiar enlace',
    copied: 'Copiado',
    subscribe: 'Abrir en el calendario',
  },
  department: {
    title: 'Comité',
    sentAlerts: 'Avisos enviados',
    sentAlertsHint: 'Qué se envió y quién lo ha leído',
    fairness: 'Equidad',
    fairnessHint: 'Cómo se reparten partidos y equipos entre los árbitros',
    staff: 'Cuentas del comité',
    staffHint: 'Quienes designan y administran',
  },
  signOut: {
    title: '¿Cerrar sesión?',
    message:
      'Tus partidos y recordatorios se quitan de este dispositivo hasta que vuelvas a entrar.',
  },
};
