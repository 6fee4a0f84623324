import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  field: '课程、笔记、教室、消息…',
  scope: '搜索存在这部手机上的内容，离线也能用。',
  recent: '最近搜索',
  recentCleared: '已清除最近搜索',
  resultCount_other: '{{count}} 条结果',
  showMore: '显示更多',
  noMatch: '找不到结果',
  noMatchHint: '试试短一点的关键词，或改用中文、英文名称。',
  groups: {
    features: '功能',
    courses: '课程',
    tasks: '待办',
    notes: '笔记',
    teachers: '老师',
    rooms: '教室',
    news: '消息',
    events: '活动',
    places: '地点',
  },
  features: {
    title: '所有功能',
    field: '搜索功能',
    shortcuts: '你的快捷方式',
    hint: '为功能加上星号，就会成为“今天”的快捷方式。',
    add: '将{{name}}加入收藏',
    remove: '将{{name}}从收藏移除',
    categories: {
      classes: '课程',
      study: '学习',
      records: '学业',
      library: '图书馆',
      places: '校园周边',
      campusLife: '校园生活',
      app: '下一堂',
    },
  },
};
