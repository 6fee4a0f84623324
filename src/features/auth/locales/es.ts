import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  tagline: 'Tu próxima clase, sin preguntar.',
  studentId: 'ID de estudiante',
  password: 'Contraseña',
  libraryPassword: 'Contraseña de biblioteca (opcional)',
  showPassword: 'Ver contraseña',
  hidePassword: 'Ocultar contraseña',
  signIn: 'Entrar',
  rejected: 'Tu contraseña guardada ya no funciona. Todo lo que guardaste sigue aquí.',
  unofficial: 'App no oficial de estudiantes, sin aval de la universidad.',
  passwordUse: {
    title: 'Cómo se usa tu contraseña',
    phone: {
      title: 'Solo en este teléfono',
      body: 'Se guarda en el llavero seguro del teléfono, sin sincronización ni copias.',
    },
    server: {
      title: 'Se envía a la universidad',
      body: 'Al entrar, viaja cifrada al servidor de Nextbell, que la pasa al sistema académico. Esto se repite cuando caduca la sesión de la universidad. El servidor no la guarda ni la registra.',
    },
    lockout: {
      title: 'Si se rechaza, no se reintenta',
      body: 'Si la universidad la rechaza, Nextbell la olvida y te la pide para no bloquear tu cuenta.',
    },
    signOut: {
      title: 'Se borra al cerrar sesión',
      body: 'Cerrar sesión borra tu contraseña y todos tus datos de este teléfono.',
    },
  },
};
