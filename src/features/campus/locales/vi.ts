import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const vi: Translation<typeof en> = {
  title: 'Trường',
  closureStatus: 'Thông báo nghỉ học',
  study: 'Học tập',
  getAround: 'Đi lại',
  life: 'Đời sống',
};
