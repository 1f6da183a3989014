import type { TranslatedCatalog } from '../en';

export const mail: TranslatedCatalog['mail'] = {
  subject: '{{label}}: {{title}}',
  batchSubject_one: '{{label}}: {{title}} (y {{count}} novedad más)',
  batchSubject_other: '{{label}}: {{title}} (y {{count}} novedades más)',
  zonedTime: '{{time}} ({{timeZone}})',
  kinds: {
    offer: {
      label: 'Nueva designación',
      body: 'Te han designado para este partido. Acéptalo o recházalo antes de que venza el plazo.',
    },
    nudge: {
      label: 'Falta tu respuesta',
      body: 'Aún no has respondido. Esta designación vence al terminar el plazo.',
    },
    confirmation: {
      label: 'Designación confirmada',
      body: 'Aceptaste este partido. Estos son sus datos actuales.',
    },
    reminder: { label: 'Recordatorio de partido', body: 'Se acerca tu partido. ¡Buen arbitraje!' },
    kickoff_changed: {
      label: 'Cambio de horario',
      body: 'Este partido tiene un nuevo horario. Ábrelo para que el comité sepa que has visto el cambio.',
    },
    details_changed: {
      label: 'Cambios en el partido',
      body: 'Los datos de este partido han cambiado. Ábrelo para que el comité sepa que los has visto.',
    },
    withdrawn: {
      label: 'Designación retirada',
      body: 'El comité ha retirado esta designación. Ya no se te espera en este puesto.',
    },
    released: {
      label: 'Relevo concedido',
      body: 'Se te ha relevado de este partido, como pediste.',
    },
    release_refused: {
      label: 'Relevo denegado',
      body: 'El comité no ha podido relevarte. Tu designación para este partido sigue en pie.',
    },
    cancelled: {
      label: 'Partido cancelado',
      body: 'Este partido se ha cancelado y tu designación queda retirada.',
    },
    postponed: {
      label: 'Partido aplazado',
      body: 'Este partido se ha aplazado y tu designación queda retirada. Recibirás otra si se te designa para la nueva fecha.',
    },
    corrected: {
      label: 'Equipo arbitral corregido',
      body: 'Ahora consta que actuaste en este partido en este puesto.',
    },
    corrected_off_crew: {
      label: 'Equipo arbitral corregido',
      body: 'Ahora consta que no actuaste en este partido en este puesto.',
    },
    declined: {
      label: 'Designación rechazada',
      body: '{{refereeName}} rechazó la designación que enviaste. El puesto vuelve a quedar libre.',
    },
    expired: {
      label: 'Designación vencida',
      body: '{{refereeName}} no respondió a tiempo a la designación que enviaste. El puesto vuelve a quedar libre.',
    },
    release_requested: {
      label: 'Relevo solicitado',
      body: '{{refereeName}} pide el relevo, y mantiene su designación mientras no designes a otra persona. También puedes denegarlo.',
    },
  },
  details: {
    kickoff: 'Inicio',
    role: 'Puesto',
    stadium: 'Estadio',
    competition: 'Competición',
    crew: 'Con',
    crewmate: '{{name}} ({{role}})',
    notes: 'Notas',
    respondBy: 'Plazo de respuesta',
    reason: 'Motivo',
    previously: 'Antes: {{value}}',
  },
  links: {
    respond: 'Aceptar o rechazar',
    assignment: 'Abrir la designación',
    match: 'Abrir el partido',
    alerts: 'Abrir tus avisos',
    signIn: 'Abrir Centrespot',
  },
  alert: { label: 'Aviso' },
  invitation: {
    label: 'Invitación',
    title: 'Te damos la bienvenida a Centrespot, {{name}}',
    body: {
      referee:
        '{{association}} te envía sus designaciones a través de Centrespot. No necesitas contraseña: al iniciar sesión te enviamos un código por correo.',
      assigner:
        '{{association}} te ha dado acceso para designar a los árbitros de sus partidos. No necesitas contraseña: al iniciar sesión te enviamos un código por correo.',
      admin:
        '{{association}} te ha dado acceso para administrar sus designaciones y cuentas. No necesitas contraseña: al iniciar sesión te enviamos un código por correo.',
    },
    address: 'Inicia sesión con',
  },
  code: {
    label: 'Código de un solo uso',
    body: 'Escribe este código en la app. Sirve una vez y dura {{minutes}} minutos.',
    sign_in: {
      subject: 'Tu código de acceso a Centrespot',
      title: 'Inicia sesión en Centrespot',
      footer:
        'Si no pediste iniciar sesión, puedes ignorar este correo. No compartas el código: el comité nunca te lo pedirá.',
    },
    email_change: {
      subject: 'Confirma tu nueva dirección en Centrespot',
      title: 'Confirma tu nuevo correo electrónico',
      footer: 'Si no pediste usar esta dirección, ignora este correo y no cambiará nada.',
    },
  },
  test: {
    subject: 'Correo de prueba de Centrespot',
    label: 'Prueba',
    title: 'Centrespot puede enviar correos',
    body: 'Comprueba que no llegó como correo no deseado y que el enlace abre la pantalla de inicio de sesión.',
  },
  footer: {
    sender: 'Enviado a {{name}} por el comité de árbitros de {{association}}.',
    noReply: 'Responder a este correo no sirve para aceptar ni rechazar un partido.',
  },
};
