import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const zhHans: Translation<typeof en> = {
  pins: {
    title: '已固定',
    edit: '编辑固定',
    hint: '也可以按住功能，拖动到侧边栏。',
  },
  shortcuts: '键盘快捷键',
  menus: {
    actions: '动作',
    go: '前往',
    refresh: '刷新',
  },
  tasks: {
    calendar: '未来几周',
    hint: '按住待办并拖动到某一天，即可更改截止日。',
    move: '将“{{title}}”移到其他日期',
    moveTitle: '移到其他日期',
    moved: '截止日已改为 {{date}}',
  },
  trialHint: '按住课程拖动到这里，或点课程旁的 + 按钮。',
};
