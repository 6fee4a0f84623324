import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  kind: { water: 'งดจ่ายน้ำ', power: 'งดจ่ายไฟ', waterAndPower: 'งดจ่ายน้ำและไฟ', library: 'ห้องสมุดปิด' },
  atLocation: '{{event}}ที่ {{location}}',
  libraryHoliday: 'ห้องสมุดปิดเนื่องใน {{holiday}}',
  source: { calendar: 'ปฏิทินการศึกษา', city: 'นครไทเป {{time}}' },
  closure: {
    cancelled: 'งดเรียน',
    unparsed: 'มีประกาศหยุดเรียน โปรดอ่าน',
    none: 'ไม่มีประกาศหยุดเรียน',
    noneHint: 'กรณีไต้ฝุ่นและภัยพิบัติอื่น',
    unknown: 'ไม่ทราบว่าหยุดเรียนไหม',
    unknownHint: 'หากอากาศแย่ โปรดดูประกาศทางการ',
  },
};
