import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '考试',
  myExams: '我的考试',
  add: '添加考试',
  new: '添加考试',
  edit: '编辑考试',
  next: '下一场考试',
  scope: '范围：{{summary}}',
  upcoming: '即将到来',
  past: '已结束',
  removed: '已移除',
  origin: {
    expected: '预估',
    syllabus: '按教学大纲',
  },
  kind: {
    midterm: '期中考试',
    final: '期末考试',
    other: '考试',
  },
  named: {
    midterm: '{{course}}期中考试',
    final: '{{course}}期末考试',
  },
  dayUnit_other: '天',
  now: '进行中',
  thisWeek: '本周',
  dayUnknown: '{{range}}，请向老师确认',
  explanation: '目前只公布考试周，所以先列出你该周的上课时间。老师确认后可自行修改。',
  noExam: '没有考试',
  remove: '移除考试',
  removedToast: '已移除考试',
  restore: '还原{{title}}',
  reset: '取消我的修改',
  resetToast: '已回到预估的考试',
  empty: {
    title: '近期没有考试',
    message: '添加测验或考试，即可获得倒计时和提醒。',
  },
  form: {
    title: '名称',
    titleExample: '第二次小测',
    date: '日期',
    starts: '开始',
    ends: '结束',
    room: '教室',
    endBeforeStart: '结束时间要晚于开始时间',
  },
  reminders: {
    evening: '考前一晚',
    eveningHint: '20:00 提醒时间和教室',
    start: '开考前',
    startHint: '提前一小时',
    startsAt: '{{time}} 开始',
  },
};
