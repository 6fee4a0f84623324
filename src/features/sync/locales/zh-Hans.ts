import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '同步',
  lastSynced: '上次同步：{{time}}',
  never: '尚未同步',
  nothingWaiting: '没有待同步的更改',
  waiting_other: '{{count}} 项更改等待同步',
  refused_other: '{{count}} 项更改无法同步',
  refusedHint: '所有内容仍保存在这部手机上。',
  offlineHint: '更改会先存在手机，稍后同步。',
  scope: '待办、考试、笔记和收藏会在你的设备间同步；照片只留在这部手机。',
  collections: {
    tasks: '待办',
    exams: '考试',
    notes: '笔记',
    cards: '今天的卡片',
    favourites: '收藏',
    savedItems: '收藏的消息',
    trialCourses: '试排课程',
  },
};
