import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  title: 'เบอร์ติดต่อ',
  search: 'ค้นหาหน่วยงานและเบอร์ภายใน',
  switchboard: 'เบอร์กลาง {{campus}}',
  extension: 'ต่อ {{extension}}',
  call: 'โทรหา {{name}}',
  mail: 'อีเมลถึง {{name}}',
  dialHint: 'กดเบอร์ภายในให้อัตโนมัติ',
  noApp: 'ไม่มีแอปในเครื่องที่เปิด {{target}} ได้',
  noMatch: 'ไม่พบหน่วยงาน',
  noMatchHint: 'โทรเบอร์กลางเพื่อให้โอนสายได้',
  emergency: {
    title: 'ฉุกเฉิน',
    summary: 'รถพยาบาล ตำรวจ และสายด่วน',
    alwaysOpen: '24 ชม.',
    address: 'แจ้งตำแหน่งของคุณ',
    campus: 'ในมหาวิทยาลัย',
    safetyCenter: 'ศูนย์ความปลอดภัย',
    safetyCenterHint: 'เปิดเว็บไซต์',
    support: 'สายด่วน',
  },
};
