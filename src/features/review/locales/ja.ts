import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '学期のまとめ',
  term: '学期',
  empty: '振り返る内容はまだありません',
  emptyHint: '学期最初の授業のあとに始まります。',
  openTimetable: '時間割を開く',
  previous: '前のカード',
  next: '次のカード',
  position: '{{total}}枚中{{number}}枚目',
  shareCard: 'このカードを共有',
  shareAll: 'すべて画像で共有',
  shareVideo: '動画で共有',
  videoLength: '{{seconds}}秒、この端末で作成',
  preparing: '作成中… {{percent}}%',
  exportFailed: '作成できませんでした。Nextbellを開いたまま再試行してください。',
  includeGrades: '成績を含める',
  includeGradesHint: '共有した相手にも見えます',
  noGrades: '今学期の成績はまだありません',
  basis: '授業時間は時間割に基づき、休日と休講を除きます。',
  cover: {
    finished: '今学期はこんな感じ',
    ongoing: '今学期のこれまで',
  },
  classHours: {
    heading: '授業時間',
    caption_other: '授業{{count}}回。光の1本が1日です。',
  },
  busiestDay: {
    heading: '一番忙しかった日',
  },
  topCourse: {
    heading: '一番長く過ごした科目',
  },
  classTime: '授業は合計{{duration}}',
  streak: {
    heading: '最長の連続学習',
    figure_other: '{{count}}日',
    caption: '集中は合計{{duration}}',
  },
  tasks: {
    heading: '完了したタスク',
    caption: '全{{total}}件のうち',
  },
  books: {
    heading: '借りた本',
    caption: '持ち帰って読んだ本',
  },
  grades: {
    average: '学期平均',
    best: '最高点',
    caption: '特によかった科目',
  },
  summary: {
    heading: 'ひと目でわかる今学期',
  },
};
