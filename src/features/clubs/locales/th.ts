import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  title: 'ชมรม',
  tab: { clubs: 'ชมรม', exchange: 'แลกเปลี่ยน', chat: 'กลุ่มแชต' },
  search: 'ค้นหาชมรม',
  empty: 'กำลังหาชมรมอยู่ไหม',
  emptyHint: 'Nextbell ไม่มีรายชื่อชมรมจากมหาวิทยาลัย ลองสอบถามองค์การนักศึกษา',
  association: 'องค์การนักศึกษา',
  noExchange: 'ไม่มีประกาศแลกเปลี่ยน',
  noExchangeHint: 'ดูขั้นตอนและเอกสารได้ที่ “แบบฟอร์มและถามตอบ”',
  chat: {
    warning: 'มหาวิทยาลัยและ Nextbell ไม่ได้ดูแล',
    warningHint: 'อย่าบอกรหัสผ่านหรือเลขประจำตัวในกลุ่ม',
    unofficial: 'ไม่ทางการ',
    empty: 'เก็บกลุ่มของคุณไว้ที่นี่',
    emptyHint: 'เพิ่มลิงก์เชิญของชั้นเรียน หอพัก หรือชมรม มีแค่คุณที่เห็น',
    add: 'เพิ่มกลุ่ม',
    name: 'ชื่อกลุ่ม',
    link: 'ลิงก์เชิญ',
    invalidLink: 'วางลิงก์ที่ขึ้นต้นด้วย https://',
  },
};
