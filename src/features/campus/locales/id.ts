import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const id: Translation<typeof en> = {
  title: 'Kampus',
  closureStatus: 'Status peliburan',
  study: 'Belajar',
  getAround: 'Jelajah',
  life: 'Kehidupan kampus',
};
