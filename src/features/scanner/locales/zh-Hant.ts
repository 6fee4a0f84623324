import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  deniedTitle: '相機權限未開啟',
  deniedMessage: '請到「設定」允許使用相機來掃描條碼，畫面不會被保存。',
  unavailableTitle: '無法使用相機',
  unavailableMessage: '可能有其他 App 正在使用相機，或這部裝置沒有相機。',
};
