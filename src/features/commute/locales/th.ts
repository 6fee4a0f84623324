import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  title: 'ที่พักและเวลาเดินทาง',
  homeSet: 'ตั้งที่พักแล้ว',
  homeUnset: 'คุณพักที่ไหน',
  homeReason: 'ตั้งค่าตอนอยู่ที่พัก แล้ว Nextbell จะคำนวณเวลาออกเดินทางให้ ตำแหน่งจะอยู่ในเครื่องนี้เท่านั้น',
  useLocation: 'ใช้ตำแหน่งปัจจุบัน',
  removeHome: 'ลบที่พัก',
  homeRemoved: 'ลบที่พักแล้ว',
  denied: 'Nextbell ไม่มีสิทธิ์ใช้ตำแหน่ง แต่คุณยังเลือกเวลาเดินทางด้านล่างได้',
  enableLocation: 'เปิดตำแหน่ง',
  unavailable: 'ไม่พบตำแหน่งของคุณ ลองอีกครั้งหรือเลือกเวลาเดินทางด้านล่าง',
  travelTime: 'เวลาเดินทางจากที่พัก',
  travelHint: 'ประมาณจากระยะทางเท่านั้น หากรู้เวลาที่ใช้ประจำก็เลือกได้เลย',
  estimated: 'ประมาณ {{duration}}',
  notSet: 'ยังไม่ตั้ง',
  tooFar: 'ไกลเกินจะประมาณได้',
};
