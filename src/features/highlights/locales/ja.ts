import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '注目',
  options: 'その他の操作',
  notice: 'お知らせ',
  noDate: '日程はお知らせを参照',
  dismiss: '「今日」に表示しない',
  dismissed: '非表示にしました',
};
