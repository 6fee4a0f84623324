import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '我的系所',
  call: '電話',
  email: '信箱',
  website: '網站',
  schoolWebsite: '學校網站',
  news: '系所公告',
  noNews: '這裡沒有系所公告',
  faculty: '系所師資',
  myTeachers: '我的老師',
  otherTeachers: '其他任課老師',
  portal: '系務系統',
  tool: { rooms: '空間借用', lockers: '置物櫃', repairs: '設備報修' },
  advisor: { title: '我的導師', choose: '選擇你的導師', change: '變更', reset: '不指定' },
  teacher: {
    title: '教師',
    choose: '請選擇一位老師',
    office: '研究室',
    officeHours: '晤談時間',
    syllabusHours: '教學綱要上的晤談時間',
    timetable: '查看課表',
    courses: '你修的課',
    noContact: '沒有聯絡資訊',
    noContactHint: '可以查看教學綱要，或詢問系辦。',
  },
};
