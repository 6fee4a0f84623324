import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '出欠',
  view: {
    courses: '科目',
    records: '記録',
    allTerms: '全学期',
  },
  absences: '欠席',
  absencesLeft_other: '欠席 残り{{count}}コマ',
  overLimit_other: '欠席 {{count}}コマ超過',
  left: '残り{{periods}}コマ',
  over: '{{periods}}コマ超過',
  unit: {
    left: 'コマ可',
    over: 'コマ超過',
  },
  used: '欠席{{used}}コマ（上限{{limit}}）',
  ofLimit: '上限{{limit}}',
  nearLimit: '上限間近',
  talkToTeacher: '先生に相談を',
  allClear: '余裕あり',
  noLimit: '上限なし',
  byCourse: '欠席できる残りコマ',
  ambiguous: '{{periods}}コマは重複する科目の分かもしれません',
  unmatched_other: '時間割と一致しない欠席が{{count}}コマあります',
  method:
    'コマ単位で数えます。上限は単位数×{{weeks}}週÷3で、0単位の科目は週のコマ数を使います。遅刻と届出欠席は含みません。先生の基準がより厳しい場合もあります。',
  periods_other: '{{periods}}限',
  kind: {
    absent: '欠席',
    late: '遅刻',
    leave: '届出欠席',
  },
  periodsOfKind: {
    absent: '欠席コマ数',
    late: '遅刻コマ数',
    leave: '届出コマ数',
  },
  noClass: '時間割にありません',
  leaveRequested: '届出済み',
  skippedRows_other: '大学のページの{{count}}行を読み取れませんでした',
  nothingOnRecord: '記録なし',
  noCourses: {
    title: '表示できる上限はありません',
    message: '今学期の日程と授業が決まると表示されます。',
  },
  clean: {
    title: '皆勤',
    message: '今学期は欠席・遅刻・届出欠席の記録がありません。',
  },
  military: '兵役',
  conduct: {
    title: '賞罰',
    commendation: '嘉奨',
    minorMerit: '小功',
    majorMerit: '大功',
    reprimand: '訓告',
    minorDemerit: '軽い懲戒',
    majorDemerit: '重い懲戒',
  },
};
