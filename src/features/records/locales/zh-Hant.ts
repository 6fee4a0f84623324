import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '學業',
  term: '{{term}} 學期',
  all: '紀錄與工具',
};
