import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '校園',
  closureStatus: '停課資訊',
  study: '學習',
  getAround: '校園周邊',
  life: '校園生活',
};
