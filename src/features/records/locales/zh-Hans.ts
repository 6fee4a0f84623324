import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '学业',
  term: '{{term}} 学期',
  all: '记录与工具',
};
