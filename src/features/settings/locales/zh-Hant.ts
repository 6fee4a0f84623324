import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '設定',
  student: '同學',
  profileUnavailable: '目前無法從學校讀取你的學籍資料。',
  display: '顯示',
  appearance: { title: '外觀', light: '淺色', dark: '深色' },
  day: '你的一天',
  about: '關於',
  version: '下一堂 {{version}}',
  signOut: {
    action: '登出',
    title: '要登出下一堂嗎？',
    message:
      '這會清除你的密碼和下一堂存在這支手機的所有資料。已同步的待辦和筆記，再次登入就會回來。',
    localOnly: '只存在這支手機',
    export: '匯出備份',
    confirm: '登出並清除',
  },
};
