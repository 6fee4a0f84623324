import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHant: Translation<typeof en> = {
  pins: {
    title: '已釘選',
    edit: '編輯釘選',
    hint: '也可以按住功能，拖曳到側邊欄。',
  },
  shortcuts: '鍵盤快速鍵',
  menus: { actions: '動作', go: '前往', refresh: '重新整理' },
  tasks: {
    calendar: '未來幾週',
    hint: '按住待辦並拖曳到某一天，即可更改截止日。',
    move: '將「{{title}}」移到其他日期',
    moveTitle: '移到其他日期',
    moved: '截止日已改為 {{date}}',
  },
  trialHint: '按住課程拖曳到這裡，或點課程旁的 + 按鈕。',
};
