import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '学年暦',
  view: '表示',
  mode: {
    month: '月',
    list: 'リスト',
  },
  weekOf: '第{{week}}週（全{{weekCount}}週）',
  startsIn_other: '授業開始まで{{count}}日',
  progress: '学期の進み具合',
  nextHoliday: '次の休日',
  daysLeft: '残り日数',
  weekColumn: '週',
  previousMonth: '前の月',
  nextMonth: '次の月',
  nothingListed: '予定はありません',
  showEarlier: '過去の予定を表示',
  staffCount_other: '教職員の予定{{count}}件',
  search: '学年暦を検索',
  noMatches: '該当する予定なし',
  noMatchesMessage: '「休日」や「期末試験」でお試しください。',
  showingBundled: 'Nextbell内蔵の主な日程を表示中です。',
  termsUnread: '{{terms}}の学年暦を読み取れず、日程が欠けている可能性があります',
  openSource: '大学の学年暦を開く',
  milestones: {
    classesStart: '授業開始',
    midterms: '中間試験',
    finals: '期末試験',
    flexibleWeeks: '弾力授業週',
    vacationStart: '休暇開始',
  },
  kinds: {
    closure: '休講',
    holiday: '休日',
    exam: '試験',
    term: '学期',
    deadline: '締切',
    other: '大学',
    staff: '教職員',
  },
};
