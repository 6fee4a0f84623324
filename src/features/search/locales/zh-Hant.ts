import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  field: '課程、筆記、教室、消息…',
  scope: '搜尋存在這支手機上的內容，離線也能用。',
  recent: '最近搜尋',
  recentCleared: '已清除最近搜尋',
  resultCount_other: '{{count}} 筆結果',
  showMore: '顯示更多',
  noMatch: '找不到結果',
  noMatchHint: '試試短一點的關鍵字，或改用中文、英文名稱。',
  groups: {
    features: '功能',
    courses: '課程',
    tasks: '待辦',
    notes: '筆記',
    teachers: '老師',
    rooms: '教室',
    news: '消息',
    events: '活動',
    places: '地點',
  },
  features: {
    title: '所有功能',
    field: '搜尋功能',
    shortcuts: '你的捷徑',
    hint: '為功能加上星號，就會成為「今天」的捷徑。',
    add: '將{{name}}加入最愛',
    remove: '將{{name}}從最愛移除',
    categories: {
      classes: '課程',
      study: '學習',
      records: '學業',
      library: '圖書館',
      places: '校園周邊',
      campusLife: '校園生活',
      app: '下一堂',
    },
  },
};
