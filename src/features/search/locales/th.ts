import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  field: 'วิชา โน้ต ห้อง ข่าว…',
  scope: 'ค้นจากข้อมูลในเครื่องนี้ จึงใช้ออฟไลน์ได้',
  recent: 'ค้นหาล่าสุด',
  recentCleared: 'ล้างการค้นหาล่าสุดแล้ว',
  resultCount_other: '{{count}} รายการ',
  showMore: 'ดูเพิ่ม',
  noMatch: 'ไม่พบผลลัพธ์',
  noMatchHint: 'ลองคำที่สั้นลง หรือชื่อภาษาจีนหรืออังกฤษ',
  groups: {
    features: 'ฟีเจอร์',
    courses: 'รายวิชา',
    tasks: 'งาน',
    notes: 'โน้ต',
    teachers: 'อาจารย์',
    rooms: 'ห้อง',
    news: 'ข่าว',
    events: 'กิจกรรม',
    places: 'สถานที่',
  },
  features: {
    title: 'ฟีเจอร์ทั้งหมด',
    field: 'ค้นหาฟีเจอร์',
    shortcuts: 'ทางลัดของคุณ',
    hint: 'ติดดาวฟีเจอร์เพื่อใช้เป็นทางลัดในหน้าวันนี้',
    add: 'เพิ่ม {{name}} ในรายการโปรด',
    remove: 'ลบ {{name}} จากรายการโปรด',
    categories: {
      classes: 'คาบเรียน',
      study: 'ทบทวน',
      records: 'การเรียน',
      library: 'ห้องสมุด',
      places: 'รอบวิทยาเขต',
      campusLife: 'ชีวิตนักศึกษา',
      app: 'Nextbell',
    },
  },
};
