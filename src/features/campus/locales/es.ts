import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Campus',
  closureStatus: 'Suspensión de clases',
  study: 'Estudio',
  getAround: 'Alrededores',
  life: 'Vida estudiantil',
};
