import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '求人',
  detailTitle: '求人',
  search: '求人や募集元を検索',
  openCount_other: '求人{{count}}件',
  fitFilter: '空きコマに合う',
  fittingCount_other: '{{count}}件が授業と両立可能',
  kindLabel: '雇用形態',
  kind: {
    partTime: 'アルバイト',
    internship: 'インターン',
    fullTime: '正社員',
  },
  fit: {
    fits: '時間割に合う',
    flexible: '時間応相談',
    clashes: '授業と重複',
  },
  free: '空いています',
  pay: '給与',
  hours: '勤務時間',
  deadline: '応募締切',
  applyBy: '応募は{{date}}まで',
  closed: '募集終了',
  keywordExample: '例：實習、Python',
  empty: '求人はありません',
  emptyHint: 'ベルをタップすると、希望の求人が出たときに通知します。',
  reminder: {
    title: '保存した求人',
    description: '締切の3日前と前日',
  },
  alert: {
    title: '求人キーワード',
    description: '該当する求人が出たとき',
  },
};
