import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '學期回顧',
  term: '學期',
  empty: '還沒有可以回顧的內容',
  emptyHint: '上完這學期的第一堂課，回顧就會開始。',
  openTimetable: '開啟課表',
  previous: '上一張',
  next: '下一張',
  position: '第 {{number}} 張，共 {{total}} 張',
  shareCard: '分享這一張',
  shareAll: '分享全部圖片',
  shareVideo: '分享成影片',
  videoLength: '{{seconds}} 秒，在這支手機上製作',
  preparing: '製作中… {{percent}}%',
  exportFailed: '製作失敗，請保持下一堂開啟並再試一次。',
  includeGrades: '加入我的成績',
  includeGradesHint: '分享的對象都會看到',
  noGrades: '這學期還沒有學期成績',
  basis: '上課時數依課表計算，不含假日與停課。',
  cover: {
    finished: '這就是我的一學期',
    ongoing: '這學期走到這裡',
  },
  classHours: {
    heading: '上課時數',
    caption_other: '共 {{count}} 堂課，一道光芒就是一天。',
  },
  busiestDay: {
    heading: '最忙的一天',
  },
  topCourse: {
    heading: '陪我最久的課',
  },
  classTime: '總共上了 {{duration}}',
  streak: {
    heading: '最長連續讀書',
    figure_other: '{{count}} 天',
    caption: '總共專注 {{duration}}',
  },
  tasks: {
    heading: '完成的待辦',
    caption: '清單上共有 {{total}} 項',
  },
  books: {
    heading: '借閱的書',
    caption: '從圖書館帶回家讀的',
  },
  grades: {
    average: '學期平均',
    best: '最高分',
    caption: '表現最好的幾門課',
  },
  summary: {
    heading: '一眼看完這學期',
  },
};
