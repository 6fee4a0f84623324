import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  title: 'การเรียน',
  term: 'เทอม {{term}}',
  all: 'ข้อมูลและเครื่องมือ',
};
