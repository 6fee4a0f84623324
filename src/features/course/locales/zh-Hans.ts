import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '课程',
  tabs: {
    info: '信息',
    syllabus: '大纲',
    folder: '文件夹',
    tasks: '待办',
  },
  nextClass: '下一堂',
  listedRoom: '学校列为 {{room}}',
  estimate: '试算',
  notices: '相关公告',
  choose: '选择课程',
  notFound: '你的课表没有这门课',
  syllabus: {
    objectives: '教学目标',
    grading: '考核方式',
    weight: '{{label}} {{percent}}%',
    gradingLabels: {
      midterm: '期中考试',
      final: '期末考试',
      homework: '作业',
      quizzes: '小测',
      attendance: '出席',
      coursework: '平时成绩',
    },
    weeklyPlan: '每周进度',
    thisWeek: '本周',
    officeHours: '答疑时间：{{hours}}',
    unpublished: '还没有教学大纲',
    unpublishedMessage: '老师尚未公布，下拉可再查一次。',
    textbooks: {
      title: '教材',
      count_other: '{{count}} 本书',
      required: '指定用书',
      furtherReading: '参考书',
      syllabusesRead: '已读取 {{readCount}}/{{totalCount}} 份教学大纲',
      byCourse: '按课程',
      none: '没有列出用书',
    },
  },
};
