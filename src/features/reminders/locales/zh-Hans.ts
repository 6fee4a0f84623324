import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '提醒',
  next: '下一条提醒',
  later: '接下来',
  scheduled: '已排定的提醒',
  nextAt: '下次：{{time}}',
  noneScheduled: '没有排定的提醒',
  noneScheduledHint: '开启的提醒会在有事情接近时显示在这里。',
  permission: {
    off: '通知尚未开启',
    allow: '开启提醒',
    reason: '上课前告诉你教室在哪，停课时也会通知你。',
  },
  inexact: {
    title: '提醒可能会延迟',
    message: '除非允许“下一堂”设置闹钟和提醒，否则 Android 可能延后通知。',
    action: '允许准时提醒',
  },
  group: {
    classes: '上课',
    travel: '出门',
    summaries: '摘要',
    notices: '学校公告',
  },
  leadTime: '提前多久',
  morningTime: '早上的时间',
  eveningTime: '晚上的时间',
  needsCommute: '出门提醒需要这项设置',
  type: {
    class: {
      title: '上课前',
      description: '附上教室和楼层',
    },
    leaveHome: {
      title: '该出门了',
      description: '可能下雨时提早 15 分钟',
    },
    rainGear: {
      title: '带雨具',
      description: '通勤时段可能下雨时',
    },
    morningDigest: {
      title: '早晨摘要',
      description: '当天的课程和重要事项',
    },
    tomorrowPreview: {
      title: '明日预告',
      description: '前一天晚上',
    },
    sundayPreview: {
      title: '周日预告',
      description: '下一周的安排',
    },
    closure: {
      title: '停课',
      description: '台风及其他灾害',
    },
    cut: {
      title: '停水停电',
      description: '前一天晚上',
    },
    library: {
      title: '图书馆闭馆',
      description: '前一天晚上',
    },
  },
  message: {
    class: '{{time}} {{course}}',
    leave: '该出门了',
    leaveEarly: '可能下雨，早点出门',
    leaveBody: '{{course}} {{time}} 上课，路程约 {{duration}}。',
    morningDigest: '今天：{{classes}}',
    tomorrowPreview: '明天：{{classes}}',
    sundayPreview: '下周：{{classes}}',
    classCount_other: '{{count}} 堂课',
    noClasses: '没有课',
    firstClass: '第一堂：{{weekday}} {{line}}',
  },
};
