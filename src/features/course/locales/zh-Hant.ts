import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '課程',
  tabs: { info: '資訊', syllabus: '綱要', folder: '資料夾', tasks: '待辦' },
  nextClass: '下一堂',
  listedRoom: '學校列為 {{room}}',
  estimate: '試算',
  notices: '相關公告',
  choose: '選擇課程',
  notFound: '你的課表沒有這門課',
  syllabus: {
    objectives: '教學目標',
    grading: '評量方式',
    weight: '{{label}} {{percent}}%',
    gradingLabels: {
      midterm: '期中考',
      final: '期末考',
      homework: '作業',
      quizzes: '小考',
      attendance: '出席',
      coursework: '平時成績',
    },
    weeklyPlan: '每週進度',
    thisWeek: '本週',
    officeHours: '晤談時間：{{hours}}',
    unpublished: '還沒有教學綱要',
    unpublishedMessage: '老師尚未公布，下拉可再查一次。',
    textbooks: {
      title: '教科書',
      count_other: '{{count}} 本書',
      required: '指定用書',
      furtherReading: '參考書',
      syllabusesRead: '已讀取 {{readCount}}／{{totalCount}} 份教學綱要',
      byCourse: '依課程',
      none: '沒有列出用書',
    },
  },
};
