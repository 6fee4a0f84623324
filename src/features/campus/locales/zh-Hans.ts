import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '校园',
  closureStatus: '停课信息',
  study: '学习',
  getAround: '校园周边',
  life: '校园生活',
};
