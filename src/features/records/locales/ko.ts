import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '학업',
  term: '{{term}} 학기',
  all: '기록과 도구',
};
