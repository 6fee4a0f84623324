import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  title: 'หางาน',
  detailTitle: 'ตำแหน่งงาน',
  search: 'ค้นหางานหรือนายจ้าง',
  openCount_other: '{{count}} ตำแหน่ง',
  fitFilter: 'ตรงกับคาบว่าง',
  fittingCount_other: '{{count}} งานไม่ชนเวลาเรียน',
  kindLabel: 'ประเภทงาน',
  kind: { partTime: 'พาร์ตไทม์', internship: 'ฝึกงาน', fullTime: 'งานประจำ' },
  fit: { fits: 'ไม่ชนตารางเรียน', flexible: 'เวลายืดหยุ่น', clashes: 'ชนเวลาเรียน' },
  free: 'คุณว่าง',
  pay: 'ค่าจ้าง',
  hours: 'เวลางาน',
  deadline: 'ปิดรับสมัคร',
  applyBy: 'สมัครภายใน {{date}}',
  closed: 'ปิดแล้ว',
  keywordExample: 'เช่น 實習, Python',
  empty: 'ไม่พบตำแหน่งงาน',
  emptyHint: 'แตะกระดิ่งเพื่อรับแจ้งเมื่อมีงานที่ต้องการ',
  reminder: { title: 'ตำแหน่งงานที่บันทึกไว้', description: '3 วันและ 1 วันก่อนปิดรับ' },
  alert: { title: 'คำค้นหางาน', description: 'เมื่อมีงานใหม่ที่ตรงกัน' },
};
