import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '截止日',
  viewLabel: '查看方式',
  views: {
    timeline: '时间轴',
    term: '学期总览',
  },
  filterLabel: '类型',
  categories: {
    tasks: '待办',
    exams: '考试',
    school: '校务',
    library: '图书馆',
    activities: '活动与职位',
    notices: '公告',
    other: '其他',
  },
  overdue: '已逾期',
  thisWeek: '本周',
  nextWeek: '下周',
  nothingDue: '没有到期事项',
  emptyMessage: '待办、考试、校务日程、借阅和关注的活动都会列在这里。',
  heavy: '较忙',
  heavyWeeks_other: '第 {{weeks}} 周比较忙',
  noHeavyWeeks: '接下来没有特别忙的一周',
  weeksAhead: '本周起',
  weeksPast: '已过去',
  examCount_other: '{{count}} 场考试',
  taskCount_other: '{{count}} 项待办',
  otherCount_other: '{{count}} 项其他日程',
  reminder: {
    title: '校务截止日',
    hint: '最后一天的前一晚 20:00',
    lastDay: '明天是最后一天',
  },
};
