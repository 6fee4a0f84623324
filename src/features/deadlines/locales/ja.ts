import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '締切',
  viewLabel: '表示',
  views: {
    timeline: '時系列',
    term: '週別',
  },
  filterLabel: '種類',
  categories: {
    tasks: 'タスク',
    exams: '試験',
    school: '大学',
    library: '図書館',
    activities: 'イベント・求人',
    notices: 'お知らせ',
    other: 'その他',
  },
  overdue: '期限切れ',
  thisWeek: '今週',
  nextWeek: '来週',
  nothingDue: '締切はありません',
  emptyMessage: 'タスク、試験、大学の日程、貸出、フォロー中のイベントが表示されます。',
  heavy: '多忙',
  heavyWeeks_other: '第{{weeks}}週は忙しめです',
  noHeavyWeeks: 'この先忙しい週はありません',
  weeksAhead: '今週以降',
  weeksPast: '過去',
  examCount_other: '試験{{count}}件',
  taskCount_other: 'タスク{{count}}件',
  otherCount_other: 'その他{{count}}件',
  reminder: {
    title: '大学の締切',
    hint: '最終日の前日20:00',
    lastDay: '明日が最終日です',
  },
};
