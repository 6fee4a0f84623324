import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '試験',
  myExams: '自分の試験',
  add: '試験を追加',
  new: '新しい試験',
  edit: '試験を編集',
  next: '次の試験',
  scope: '範囲：{{summary}}',
  upcoming: '今後',
  past: '終了',
  removed: '削除済み',
  origin: {
    expected: '予想',
    syllabus: 'シラバス記載',
  },
  kind: {
    midterm: '中間試験',
    final: '期末試験',
    other: '試験',
  },
  named: {
    midterm: '{{course}} 中間試験',
    final: '{{course}} 期末試験',
  },
  dayUnit_other: '日',
  now: '試験中',
  thisWeek: '今週',
  dayUnknown: '{{range}}、先生に確認を',
  explanation:
    '公開されるのは試験週だけなので、Nextbellは通常の授業時間を表示します。先生から案内があったら編集してください。',
  noExam: '試験なし',
  remove: '試験を削除',
  removedToast: '試験を削除しました',
  restore: '{{title}}を復元',
  reset: '編集を元に戻す',
  resetToast: '予想の日程に戻しました',
  empty: {
    title: '試験の予定はありません',
    message: '小テストや試験を追加すると、カウントダウンと通知が使えます。',
  },
  form: {
    title: 'タイトル',
    titleExample: '小テスト2',
    date: '日付',
    starts: '開始',
    ends: '終了',
    room: '教室',
    endBeforeStart: '終了は開始より後にしてください',
  },
  reminders: {
    evening: '前日の夜',
    eveningHint: '20:00に時間と教室を通知',
    start: '開始前',
    startHint: '1時間前',
    startsAt: '{{time}}開始',
  },
};
