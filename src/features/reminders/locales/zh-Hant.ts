import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '提醒',
  next: '下一則提醒',
  noneScheduled: '沒有排定的提醒',
  noneScheduledHint: '開啟的提醒會在有事情接近時顯示在這裡。',
  permission: {
    off: '通知尚未開啟',
    allow: '開啟提醒',
    reason: '上課前告訴你教室在哪，停課時也會通知你。',
  },
  inexact: {
    title: '提醒可能會延遲',
    message: '除非允許下一堂設定鬧鐘和提醒，否則 Android 可能延後通知。',
    action: '允許準時提醒',
  },
  group: { classes: '上課', travel: '出門', summaries: '摘要', notices: '學校公告' },
  leadTime: '提前多久',
  morningTime: '早上的時間',
  eveningTime: '晚上的時間',
  needsCommute: '出門提醒需要這項設定',
  type: {
    class: { title: '上課前', description: '附上教室和樓層' },
    leaveHome: { title: '該出門了', description: '可能下雨時提早 15 分鐘' },
    rainGear: { title: '帶雨具', description: '通勤時段可能下雨時' },
    morningDigest: { title: '早晨摘要', description: '當天的課程和重要事項' },
    tomorrowPreview: { title: '明日預告', description: '前一天晚上' },
    sundayPreview: { title: '週日預告', description: '下一週的安排' },
    closure: { title: '停課', description: '颱風及其他災害' },
    cut: { title: '停水停電', description: '前一天晚上' },
    library: { title: '圖書館閉館', description: '前一天晚上' },
  },
  message: {
    class: '{{time}} {{course}}',
    leave: '該出門了',
    leaveEarly: '可能下雨，早點出門',
    leaveBody: '{{course}} {{time}} 上課，路程約 {{duration}}。',
    morningDigest: '今天：{{classes}}',
    tomorrowPreview: '明天：{{classes}}',
    sundayPreview: '下週：{{classes}}',
    classCount_other: '{{count}} 堂課',
    noClasses: '沒有課',
    firstClass: '第一堂：{{weekday}} {{line}}',
  },
};
