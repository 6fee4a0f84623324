import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  pins: { title: 'ปักหมุดไว้', edit: 'แก้ไขหมุด', hint: 'หรือกดฟีเจอร์ค้างไว้แล้วลากไปที่แถบด้านข้าง' },
  shortcuts: 'ปุ่มลัดแป้นพิมพ์',
  menus: { actions: 'คำสั่ง', go: 'ไป', refresh: 'รีเฟรช' },
  tasks: {
    calendar: 'สัปดาห์ที่จะถึง',
    hint: 'กดงานค้างไว้แล้วลากไปยังวันที่ต้องการเพื่อเปลี่ยนกำหนดส่ง',
    move: 'ย้าย “{{title}}” ไปวันอื่น',
    moveTitle: 'ย้ายไปวันอื่น',
    moved: 'กำหนดใหม่ {{date}}',
  },
  trialHint: 'กดวิชาค้างไว้แล้วลากมาที่นี่ หรือแตะปุ่ม +',
};
