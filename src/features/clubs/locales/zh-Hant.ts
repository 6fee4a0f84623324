import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  title: '社團',
  tab: { clubs: '社團', exchange: '交換', chat: '聊天群組' },
  search: '搜尋社團',
  empty: '想找社團嗎？',
  emptyHint: '下一堂沒有學校的社團名單，可以向學生會詢問。',
  association: '學生會網站',
  noExchange: '目前沒有交換公告',
  noExchangeHint: '申請流程與文件請見「表單與問答」。',
  chat: {
    warning: '群組與學校及下一堂無關',
    warningHint: '請勿在群組中提供密碼或身分證字號。',
    unofficial: '非官方',
    empty: '把群組收在這裡',
    emptyHint: '加入班級、宿舍或社團的邀請連結，只有你看得到。',
    add: '新增群組',
    name: '群組名稱',
    link: '邀請連結',
    invalidLink: '請貼上以 https:// 開頭的網址',
  },
};
