import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  title: '学期回顾',
  term: '学期',
  empty: '还没有可以回顾的内容',
  emptyHint: '上完这学期的第一堂课，回顾就会开始。',
  openTimetable: '打开课表',
  previous: '上一张',
  next: '下一张',
  position: '第 {{number}} 张，共 {{total}} 张',
  shareCard: '分享这一张',
  shareAll: '分享全部图片',
  shareVideo: '分享成视频',
  videoLength: '{{seconds}} 秒，在这部手机上制作',
  preparing: '制作中… {{percent}}%',
  exportFailed: '制作失败，请保持“下一堂”打开并再试一次。',
  includeGrades: '加入我的成绩',
  includeGradesHint: '分享的对象都会看到',
  noGrades: '这学期还没有学期成绩',
  basis: '上课时数按课表计算，不含假日与停课。',
  cover: {
    finished: '这就是我的一学期',
    ongoing: '这学期走到这里',
  },
  classHours: {
    heading: '上课时数',
    caption_other: '共 {{count}} 堂课，一道光芒就是一天。',
  },
  busiestDay: {
    heading: '最忙的一天',
  },
  topCourse: {
    heading: '陪我最久的课',
  },
  classTime: '总共上了 {{duration}}',
  streak: {
    heading: '最长连续学习',
    figure_other: '{{count}} 天',
    caption: '总共专注 {{duration}}',
  },
  tasks: {
    heading: '完成的待办',
    caption: '清单上共有 {{total}} 项',
  },
  books: {
    heading: '借阅的书',
    caption: '从图书馆带回家读的',
  },
  grades: {
    average: '学期平均',
    best: '最高分',
    caption: '表现最好的几门课',
  },
  summary: {
    heading: '一眼看完这学期',
  },
};
