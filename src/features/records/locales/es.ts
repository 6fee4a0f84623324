import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const es: Translation<typeof en> = {
  title: 'Estudios',
  term: 'Semestre {{term}}',
  all: 'Registros y utilidades',
};
