import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Bloqueo',
  on: 'Bloqueo activado',
  off: 'Bloqueo desactivado',
  summary: 'Pide un código al abrir Nextbell y la oculta en el selector de apps.',
  turnOn: 'Crear código',
  turnOff: 'Desactivar bloqueo',
  change: 'Cambiar código',
  changed: 'Código cambiado',
  timeout: 'Bloquear al salir',
  immediately: 'Al instante',
  notificationNote:
    'Los recordatorios siguen saliendo. Oculta su vista previa en los ajustes del teléfono.',
  enter: 'Escribe tu código',
  choose: 'Elige un código',
  chooseHint: '4 a 6 dígitos',
  repeat: 'Repítelo',
  next: 'Seguir',
  deleteDigit: 'Borrar último dígito',
  digitCount: 'Dígitos escritos: {{digitCount}}',
  mismatch: 'Los códigos no coinciden. Empieza de nuevo.',
  wrongPasscode: 'Código incorrecto. Intentos restantes: {{remainingCount}}',
  wait: 'Demasiados intentos. Espera {{seconds}} s.',
  reset: {
    action: '¿Olvidaste el código?',
    title: 'Restablece tu código',
    hint: 'Escribe la contraseña académica con la que entraste. Se comprueba en este teléfono y conservas tus datos.',
    password: 'Contraseña académica',
    wrongPassword: 'Contraseña incorrecta. Intentos restantes: {{remainingCount}}',
  },
  biometrics: {
    faceId: 'Usar Face ID',
    touchId: 'Usar Touch ID',
    generic: 'Usar biometría',
    prompt: 'Desbloquear Nextbell',
    usePasscode: 'Usar código',
  },
};
