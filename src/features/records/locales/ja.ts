import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '学業',
  term: '{{term}}学期',
  all: '記録とツール',
};
