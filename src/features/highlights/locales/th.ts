import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  title: 'เรื่องสำคัญ',
  options: 'ตัวเลือกอื่น',
  notice: 'ประกาศ',
  noDate: 'ดูวันที่ในประกาศ',
  dismiss: 'ซ่อนจากหน้าวันนี้',
  dismissed: 'ซ่อนเรื่องนี้แล้ว',
};
