import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Destacados',
  options: 'Más opciones',
  notice: 'Aviso',
  noDate: 'Mira la fecha en el aviso',
  dismiss: 'Quitar de Hoy',
  dismissed: 'Destacado quitado',
};
