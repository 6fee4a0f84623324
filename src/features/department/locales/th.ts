import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  title: 'ภาควิชา',
  call: 'โทร',
  email: 'อีเมล',
  website: 'เว็บไซต์',
  schoolWebsite: 'เว็บมหาวิทยาลัย',
  news: 'ข่าวภาควิชา',
  noNews: 'ไม่พบประกาศ',
  faculty: 'คณาจารย์',
  myTeachers: 'อาจารย์ของฉัน',
  otherTeachers: 'ผู้สอนท่านอื่นของฉัน',
  portal: 'ระบบภาควิชา',
  tool: { rooms: 'จองห้อง', lockers: 'ล็อกเกอร์', repairs: 'แจ้งซ่อม' },
  advisor: { title: 'อาจารย์ที่ปรึกษา', choose: 'เลือกอาจารย์ที่ปรึกษา', change: 'เปลี่ยน', reset: 'ไม่เลือก' },
  teacher: {
    title: 'อาจารย์',
    choose: 'เลือกอาจารย์',
    office: 'ห้องทำงาน',
    officeHours: 'เวลาเข้าพบ',
    syllabusHours: 'เวลาเข้าพบตามแผนการสอน',
    timetable: 'ดูตารางสอน',
    courses: 'วิชาที่สอนคุณ',
    noContact: 'ไม่มีข้อมูลติดต่อ',
    noContactHint: 'ลองดูแผนการสอนหรือถามสำนักงานภาควิชา',
  },
};
