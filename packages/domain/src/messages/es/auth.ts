import type { TranslatedCatalog } from '../en';

export const auth: TranslatedCatalog['auth'] = {
  tagline: 'Designaciones arbitrales',
  revokedTitle: 'Se cerró tu sesión',
  revokedMessage: 'Inicia sesión de nuevo para continuar.',
  emailLabel: 'Correo electrónico',
  emailHint: 'Usa la dirección que diste al comité de árbitros.',
  sendCode: 'Enviar código',
  codeTitle: 'Revisa tu correo',
  codeSentTo: 'Enviamos un código de seis dígitos a',
  codeLabel: 'Código de un solo uso',
  codeHint: 'El código sirve una vez y dura 10 minutos.',
  codeResent: 'Un código nuevo va en camino',
  resendCode: 'Reenviar código',
  changeEmail: 'Cambiar correo',
  signIn: 'Iniciar sesión',
  signOut: 'Cerrar sesión',
};
