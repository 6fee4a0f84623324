import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '證明文件',
  certificate: { title: '在學證明', purpose: '證明本學期在學' },
  transcript: { title: '歷年成績單', purpose: '所有學期成績，僅供參考' },
  confirmation: { title: '選課確認單', purpose: '本學期修習的課程' },
  download: '取得 PDF',
  view: '檢視',
  update: '重新取得',
  saved: '{{time}} 已儲存',
  earlierTerm: '先前學期的版本',
  offline: '已儲存的文件仍可開啟。',
  note: '這些是學校產生的 PDF，會留在這支手機供離線使用，登出時刪除。',
};
