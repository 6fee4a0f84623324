import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: 'キャンパス',
  closureStatus: '休校状況',
  study: '学習',
  getAround: '移動・周辺',
  life: '学生生活',
};
