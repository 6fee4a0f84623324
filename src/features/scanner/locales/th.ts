import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  deniedTitle: 'สิทธิ์ใช้กล้องปิดอยู่',
  deniedMessage: 'อนุญาตกล้องในการตั้งค่าเพื่อสแกน ไม่มีการเก็บภาพ',
  unavailableTitle: 'ใช้กล้องไม่ได้',
  unavailableMessage: 'แอปอื่นอาจใช้กล้องอยู่ หรือเครื่องนี้ไม่มีกล้อง',
};
