import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  title: 'การแปล',
  enable: 'แปลเนื้อหาของมหาวิทยาลัย',
  enableHint: 'ข่าว กิจกรรม แผนการสอน และอื่นๆ ดาวน์โหลดสูงสุดราว 60 MB',
  chineseActive: 'ใช้ได้เมื่อแอปไม่ได้เป็นภาษาจีน',
  privacy: 'Google แปลภาษาทำงานในเครื่องนี้ ข้อความจึงไม่ถูกส่งออกไป คำแปลอาจผิด โปรดตรวจวันที่จากต้นฉบับ',
  download: 'ดาวน์โหลดชุดภาษา',
  downloading: 'กำลังดาวน์โหลด… {{percent}}%',
  downloadFailed: 'ดาวน์โหลดไม่สำเร็จ โปรดตรวจอินเทอร์เน็ต',
  ready: 'พร้อมใช้ แม้ออฟไลน์',
  remove: 'ลบชุดภาษา',
  translated: 'แปลโดย Google',
  original: 'ต้นฉบับ',
  showOriginal: 'ดูต้นฉบับ',
  showTranslation: 'ดูคำแปล',
};
