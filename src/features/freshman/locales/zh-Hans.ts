import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '新生专区',
  welcome: '欢迎，{{name}}',
  remaining_other: '再 {{count}} 步就准备好了',
  allDone: '一切就绪',
  checklist: '入学清单',
  checklistNote: '以上是“下一堂”的建议，请同时按学校通知办理。',
  step: {
    fees: '缴纳学杂费',
    mail: '试用学校邮箱',
    timetable: '确认课表',
    rooms: '找到上课教室',
    wifi: '连上校园 Wi-Fi',
    reminders: '开启上课提醒',
  },
  sendTestMail: '发一封邮件给自己',
  dates: {
    title: '重要日期',
    orientation: '新生入学教育',
    classesStart: '开始上课',
    midterms: '期中考试',
    inDays_other: '{{count}} 天后',
  },
  guides: '开学第一周',
  guide: {
    rooms: {
      title: '看懂教室代码',
      body: 'G313 是 G 栋 3 楼。第二个字母是 B（如 CB105）代表地下室。',
    },
    campuses: {
      title: '两个校区',
      body: '博爱与天母相距 9 公里，而且都有 A、B、C 栋，出发前先确认校区。',
    },
    courses: {
      title: '选课',
      body: '选课分两个阶段，之后是人工加退选。先把课程试排进课表，就知道会不会冲突。',
    },
    term: {
      title: '学期怎么安排',
      body: '第 16 周期末考试，之后两周是弹性教学周。老师可能另订考试时间。',
    },
    support: {
      title: '想找人聊聊',
      body: '两个校区都有学生辅导中心，免费，来电即可预约。',
    },
  },
  closed: '新生限定',
  closedHint: '这个专区只在入学期间对一年级新生开放。',
  exploreCampus: '逛逛校园',
};
