import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  title: 'แคมปัส',
  closureStatus: 'สถานะการหยุดเรียน',
  study: 'ทบทวน',
  getAround: 'เดินทาง',
  life: 'ชีวิตนักศึกษา',
};
