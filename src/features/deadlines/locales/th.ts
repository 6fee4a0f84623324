import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  title: 'เดดไลน์',
  viewLabel: 'มุมมอง',
  views: { timeline: 'ไทม์ไลน์', term: 'รายสัปดาห์' },
  filterLabel: 'ประเภท',
  categories: {
    tasks: 'งาน',
    exams: 'สอบ',
    school: 'มหาวิทยาลัย',
    library: 'ห้องสมุด',
    activities: 'กิจกรรมและหางาน',
    notices: 'ประกาศ',
    other: 'อื่นๆ',
  },
  overdue: 'เลยกำหนด',
  thisWeek: 'สัปดาห์นี้',
  nextWeek: 'สัปดาห์หน้า',
  nothingDue: 'ไม่มีเดดไลน์',
  emptyMessage: 'งาน การสอบ กำหนดการมหาวิทยาลัย หนังสือที่ยืม และกิจกรรมที่ติดตามจะแสดงที่นี่',
  heavy: 'หนัก',
  heavyWeeks_other: 'สัปดาห์ {{weeks}} งานหนัก',
  noHeavyWeeks: 'ไม่มีสัปดาห์หนักรออยู่',
  weeksAhead: 'ตั้งแต่สัปดาห์นี้',
  weeksPast: 'ก่อนหน้า',
  examCount_other: 'สอบ {{count}} ครั้ง',
  taskCount_other: '{{count}} งาน',
  otherCount_other: 'อื่นๆ {{count}} รายการ',
  reminder: { title: 'เดดไลน์มหาวิทยาลัย', hint: 'เวลา 20:00 ก่อนวันสุดท้าย', lastDay: 'พรุ่งนี้วันสุดท้าย' },
};
