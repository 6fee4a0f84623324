import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '工讀徵才',
  detailTitle: '職缺',
  search: '搜尋職缺或單位',
  openCount_other: '{{count}} 個職缺',
  fitFilter: '只看空堂能做的',
  fittingCount_other: '{{count}} 個不影響上課',
  kindLabel: '職缺類型',
  kind: { partTime: '工讀', internship: '實習', fullTime: '正職' },
  fit: { fits: '符合空堂', flexible: '時間彈性', clashes: '與課程衝突' },
  free: '這時段沒課',
  pay: '待遇',
  hours: '工作時間',
  deadline: '申請截止',
  applyBy: '{{date}}截止',
  closed: '已截止',
  keywordExample: '例如：實習、Python',
  empty: '目前找不到職缺',
  emptyHint: '點一下鈴鐺，有想找的職缺時就通知你。',
  reminder: { title: '收藏的職缺', description: '截止前三天與前一天' },
  alert: { title: '職缺關鍵字', description: '有符合的新職缺時' },
};
