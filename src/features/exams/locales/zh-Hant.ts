import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '考試',
  expected: '預估',
  sheetTitle_other: '預估的考試',
  named: { midterm: '{{course}}期中考', final: '{{course}}期末考' },
  dayUnit_other: '天',
  now: '進行中',
  thisWeek: '本週',
  dayUnknown: '{{range}}，請向老師確認',
  explanation: '學校只公布考試週，這裡是你在該週的上課時間；老師可能另訂日期。',
  noExam: '不考試',
  none: '這學期沒有其他考試了。',
};
