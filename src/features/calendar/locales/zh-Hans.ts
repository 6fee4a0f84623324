import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '校历',
  view: '查看方式',
  mode: {
    month: '月历',
    list: '清单',
  },
  weekOf: '第 {{week}} 周，共 {{weekCount}} 周',
  startsIn_other: '{{count}} 天后开学',
  progress: '学期进度',
  nextHoliday: '下次放假',
  daysLeft: '剩余天数',
  weekColumn: '周次',
  previousMonth: '上个月',
  nextMonth: '下个月',
  nothingListed: '校历上没有事项',
  showEarlier: '显示较早的日期',
  staffCount_other: '{{count}} 项教职工日程',
  search: '搜索校历',
  noMatches: '没有符合的日期',
  noMatchesMessage: '试试“放假”、“期末考试”或“退费”。',
  showingBundled: '目前显示“下一堂”内置的主要日期。',
  termsUnread: '无法读取 {{terms}} 的校历，部分日期可能缺漏',
  openSource: '打开官方校历',
  milestones: {
    classesStart: '开学日',
    midterms: '期中考试',
    finals: '期末考试',
    flexibleWeeks: '弹性教学周',
    vacationStart: '假期开始',
  },
  kinds: {
    closure: '停止上课',
    holiday: '放假',
    exam: '考试',
    term: '学期',
    deadline: '截止日',
    other: '校务',
    staff: '教职工',
  },
};
