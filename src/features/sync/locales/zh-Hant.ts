import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '同步',
  lastSynced: '上次同步：{{time}}',
  never: '尚未同步',
  nothingWaiting: '沒有待同步的變更',
  waiting_other: '{{count}} 項變更等待同步',
  refused_other: '{{count}} 項變更無法同步',
  refusedHint: '所有內容仍保存在這支手機上。',
  offlineHint: '變更會先存在手機，稍後同步。',
  scope: '待辦、考試、筆記和最愛會在你的裝置間同步；照片只留在這支手機。',
  collections: {
    tasks: '待辦',
    exams: '考試',
    notes: '筆記',
    cards: '今天的卡片',
    favourites: '最愛',
    savedItems: '收藏',
    trialCourses: '試排課程',
  },
};
