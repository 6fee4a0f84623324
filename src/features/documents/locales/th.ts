import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  title: 'เอกสาร',
  certificate: { title: 'ใบรับรองนักศึกษา', purpose: 'รับรองว่าคุณเป็นนักศึกษาในเทอมนี้' },
  transcript: { title: 'ใบแสดงผลการเรียน', purpose: 'คะแนนรวมทุกวิชา สำหรับอ้างอิง' },
  confirmation: { title: 'ใบยืนยันการลงทะเบียน', purpose: 'วิชาที่คุณเรียนเทอมนี้' },
  download: 'รับ PDF',
  view: 'ดู',
  update: 'รับฉบับล่าสุด',
  saved: 'บันทึก {{time}}',
  earlierTerm: 'ของเทอมก่อนหน้า',
  offline: 'เอกสารที่บันทึกไว้ยังเปิดได้',
  note: 'PDF เหล่านี้ออกโดยมหาวิทยาลัย และจะอยู่ในเครื่องให้ใช้ออฟไลน์จนกว่าคุณจะออกจากระบบ',
};
