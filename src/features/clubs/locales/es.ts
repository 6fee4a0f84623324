import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Clubes',
  tab: {
    clubs: 'Clubes',
    exchange: 'Movilidad',
    chat: 'Chats',
  },
  search: 'Buscar clubes',
  empty: '¿Buscas un club?',
  emptyHint:
    'Nextbell no tiene una lista oficial de clubes. Pregunta en la asociación de estudiantes.',
  association: 'Asociación estudiantil',
  noExchange: 'Sin avisos de movilidad',
  noExchangeHint: 'Los pasos y documentos están en Trámites y dudas.',
  chat: {
    warning: 'Ajenos a la universidad y a Nextbell',
    warningHint: 'Nunca des tu contraseña ni tu número de identidad en un grupo.',
    unofficial: 'No oficial',
    empty: 'Guarda aquí tus grupos',
    emptyHint: 'Añade enlaces de tu clase, residencia o club. Solo tú los ves.',
    add: 'Añadir grupo',
    name: 'Nombre del grupo',
    link: 'Enlace de invitación',
    invalidLink: 'Pega un enlace que empiece por https://',
  },
};
