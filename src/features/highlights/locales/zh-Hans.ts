import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '重要事项',
  options: '更多选项',
  notice: '公告',
  noDate: '日期请见公告原文',
  dismiss: '不再显示',
  dismissed: '已隐藏这条事项',
};
