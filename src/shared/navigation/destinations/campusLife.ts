import { defineDestinations } from '../destination';

export const campusLifeDestinations = defineDestinations({
  news: {
    path: 'news',
    titleKey: 'news.title',
    icon: 'newspaper-outline',
    tone: 'blue',
    keywords: 'notices announcements scholarships saved 消息 公告 獎學金 收藏',
  },
  article: {
    path: 'news/article',
    titleKey: 'news.article.title',
    icon: 'newspaper-outline',
    tone: 'blue',
  },
  forms: {
    path: 'news/forms',
    titleKey: 'news.forms.title',
    icon: 'reader-outline',
    tone: 'blue',
    keywords: 'faq rules regulations handbook application 表單 常見問題 法規 手冊',
  },
  events: {
    path: 'events',
    titleKey: 'events.title',
    icon: 'ticket-outline',
    tone: 'pink',
    keywords: 'talk workshop concert sign up 活動 講座 工作坊 報名',
  },
  event: {
    path: 'events/detail',
    titleKey: 'events.detailTitle',
    icon: 'ticket-outline',
    tone: 'pink',
  },
  jobs: {
    path: 'jobs',
    titleKey: 'jobs.title',
    icon: 'briefcase-outline',
    tone: 'yellow',
    keywords: 'part-time internship work career 工讀 打工 實習 徵才',
  },
  job: {
    path: 'jobs/detail',
    titleKey: 'jobs.detailTitle',
    icon: 'briefcase-outline',
    tone: 'yellow',
  },
  lostFound: {
    path: 'lost-found',
    titleKey: 'lostFound.title',
    icon: 'search-outline',
    tone: 'teal',
    keywords: 'lost property missing 失物 遺失 招領',
  },
  clubs: {
    path: 'clubs',
    titleKey: 'clubs.title',
    icon: 'musical-notes-outline',
    tone: 'purple',
    keywords: 'societies exchange abroad chat groups 社團 交換 群組',
  },
  department: {
    path: 'department',
    titleKey: 'department.title',
    icon: 'school-outline',
    tone: 'green',
    keywords: 'faculty teacher advisor office hours 系所 老師 導師 研究室',
  },
  teacher: {
    path: 'department/teacher',
    titleKey: 'department.teacher.title',
    icon: 'person-outline',
    tone: 'green',
  },
  freshman: {
    path: 'freshman',
    titleKey: 'freshman.title',
    icon: 'sparkles-outline',
    tone: 'orange',
    keywords: 'new student orientation checklist 新生 入學 迎新',
  },
});
