import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ko: Translation<typeof en> = {
  title: '캠퍼스',
  closureStatus: '휴교 여부',
  study: '학습',
  getAround: '이동·주변',
  life: '캠퍼스 생활',
};
