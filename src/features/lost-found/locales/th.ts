import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const th: Translation<typeof en> = {
  title: 'ของหาย',
  search: 'ค้นหาของที่เก็บได้',
  prompt: 'ทำของหายไหม',
  watchHint: 'รับการแจ้งเตือนเมื่อมีประกาศของที่ตรงกัน',
  watch: 'ติดตาม',
  watchList: 'ของที่ติดตาม',
  editWatchList: 'แก้ไขของที่ติดตาม',
  keywordExample: 'เช่น 傘, AirPods',
  match: 'ตรงกัน',
  matchCount_other: 'อาจตรงกัน {{count}} ชิ้น',
  noMatch: 'ยังไม่พบ',
  description: 'ลักษณะ',
  foundLocation: 'พบที่',
  foundDate: 'พบเมื่อ',
  claimLocation: 'รับคืนที่',
  readNotice: 'อ่านประกาศ',
  empty: 'ไม่มีประกาศของที่เก็บได้',
  emptyHint: 'ของที่เก็บได้อาจไม่ได้ประกาศทุกชิ้น ลองถามหน่วยงานใกล้จุดที่ทำหาย',
  findOffice: 'ค้นหาหน่วยงาน',
  alertDescription: 'เมื่อของที่เก็บได้ตรงกับที่คุณติดตาม',
};
