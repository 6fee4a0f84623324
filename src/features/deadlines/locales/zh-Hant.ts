import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '截止日',
  viewLabel: '檢視方式',
  views: { timeline: '時間軸', term: '學期總覽' },
  filterLabel: '類型',
  categories: {
    tasks: '待辦',
    exams: '考試',
    school: '校務',
    library: '圖書館',
    activities: '活動與職缺',
    notices: '公告',
    other: '其他',
  },
  overdue: '已逾期',
  thisWeek: '本週',
  nextWeek: '下週',
  nothingDue: '沒有到期事項',
  emptyMessage: '待辦、考試、校務日程、借閱和追蹤的活動都會列在這裡。',
  heavy: '較忙',
  heavyWeeks_other: '第 {{weeks}} 週比較忙',
  noHeavyWeeks: '接下來沒有特別忙的一週',
  weeksAhead: '本週起',
  weeksPast: '已過去',
  examCount_other: '{{count}} 場考試',
  taskCount_other: '{{count}} 項待辦',
  otherCount_other: '{{count}} 項其他日程',
  reminder: {
    title: '校務截止日',
    hint: '最後一天的前一晚 20:00',
    lastDay: '明天是最後一天',
  },
};
