import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  tagline: '下一堂在哪裡，不用問就知道。',
  studentId: '學號',
  password: '密碼',
  libraryPassword: '圖書館密碼（選填）',
  showPassword: '顯示密碼',
  hidePassword: '隱藏密碼',
  signIn: '登入',
  rejected: '先前儲存的密碼已失效，你的資料都還在。',
  unofficial: '由學生開發的非官方 App，未經校方背書。',
  passwordUse: {
    title: '你的密碼如何被使用',
    phone: { title: '只存在這支手機', body: '密碼存放在手機的安全鑰匙圈，不會同步或備份。' },
    server: {
      title: '轉交給學校',
      body: '登入時，密碼會加密傳到下一堂的伺服器，再轉交給校務系統；學校連線逾時後會再傳一次。伺服器不會儲存或記錄密碼。',
    },
    lockout: {
      title: '被拒絕後絕不重試',
      body: '學校一旦拒絕這組密碼，下一堂就會刪除它並請你重新輸入，以免帳號被鎖。',
    },
    signOut: { title: '登出即清除', body: '登出會從這支手機移除你的密碼和所有資料。' },
  },
};
