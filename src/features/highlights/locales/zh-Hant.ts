import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '重要事項',
  options: '更多選項',
  notice: '公告',
  noDate: '日期請見公告原文',
  dismiss: '不再顯示',
  dismissed: '已隱藏這則事項',
};
