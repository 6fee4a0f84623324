import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '出缺勤',
  view: {
    courses: '课程',
    records: '记录',
    allTerms: '历年',
  },
  absences: '缺课额度',
  absencesLeft_other: '缺课剩 {{count}} 节',
  overLimit_other: '缺课超过 {{count}} 节',
  left: '剩 {{periods}} 节',
  over: '超过 {{periods}} 节',
  unit: {
    left: '节可缺',
    over: '节超出',
  },
  used: '已缺 {{used}} 节，上限 {{limit}} 节',
  ofLimit: '上限 {{limit}}',
  nearLimit: '接近上限',
  talkToTeacher: '请尽快与老师联系',
  allClear: '额度充足',
  noLimit: '无上限',
  byCourse: '各课程缺课额度',
  ambiguous: '其中 {{periods}} 节可能属于时间冲突的课程',
  unmatched_other: '有 {{count}} 节缺课与课表不符',
  method:
    '以节计算。上限为学分 × {{weeks}} 周 ÷ 3，零学分课程改用每周节数。迟到与请假不计。老师的规定可能更严格。',
  periods_other: '第 {{periods}} 节',
  kind: {
    absent: '旷课',
    late: '迟到',
    leave: '请假',
  },
  periodsOfKind: {
    absent: '旷课节数',
    late: '迟到节数',
    leave: '请假节数',
  },
  noClass: '不在课表中',
  leaveRequested: '已申请请假',
  skippedRows_other: '学校页面有 {{count}} 行无法读取',
  nothingOnRecord: '没有记录',
  noCourses: {
    title: '目前没有缺课上限',
    message: '本学期有校历与课程后就会显示。',
  },
  clean: {
    title: '全勤',
    message: '本学期没有旷课、迟到或请假记录。',
  },
  military: '兵役',
  conduct: {
    title: '奖惩',
    commendation: '嘉奖',
    minorMerit: '小功',
    majorMerit: '大功',
    reprimand: '申诫',
    minorDemerit: '小过',
    majorDemerit: '大过',
  },
};
