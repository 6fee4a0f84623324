import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  title: 'ซิงค์',
  lastSynced: 'ซิงค์ล่าสุด {{time}}',
  never: 'ยังไม่ได้ซิงค์',
  nothingWaiting: 'ไม่มีรายการรอซิงค์',
  waiting_other: 'รอซิงค์ {{count}} รายการ',
  refused_other: 'ซิงค์ไม่ได้ {{count}} รายการ',
  refusedHint: 'ทุกอย่างยังบันทึกอยู่ในเครื่องนี้',
  offlineHint: 'บันทึกไว้ในเครื่องก่อน แล้วซิงค์ภายหลัง',
  scope: 'งาน การสอบ โน้ต และรายการโปรดจะซิงค์ระหว่างอุปกรณ์ ส่วนรูปอยู่ในเครื่องนี้',
  collections: {
    tasks: 'งาน',
    exams: 'การสอบ',
    notes: 'โน้ต',
    cards: 'การ์ดหน้าวันนี้',
    favourites: 'รายการโปรด',
    savedItems: 'ที่บันทึกไว้',
    trialCourses: 'วิชาที่ลองจัด',
  },
};
