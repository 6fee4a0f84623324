import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Học vụ',
  term: 'Học kỳ {{term}}',
  all: 'Hồ sơ và công cụ',
};
