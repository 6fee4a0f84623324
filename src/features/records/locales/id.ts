import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Akademik',
  term: 'Semester {{term}}',
  all: 'Data dan alat',
};
