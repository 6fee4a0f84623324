import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  title: '証明書',
  certificate: {
    title: '在学証明書',
    purpose: '今学期の在学を証明します',
  },
  transcript: {
    title: '成績表',
    purpose: '全学期の成績（参考用）',
  },
  confirmation: {
    title: '履修確認書',
    purpose: '今学期の履修科目',
  },
  download: 'PDFを取得',
  view: '表示',
  update: '最新版を取得',
  saved: '{{time}} 保存',
  earlierTerm: '以前の学期のもの',
  offline: '保存済みの書類は開けます。',
  note: '大学が発行したPDFです。ログアウトするまでこの端末に残り、オフラインでも使えます。',
};
