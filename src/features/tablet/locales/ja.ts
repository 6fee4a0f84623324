import type { Translation } from '@/shared/i18n/translation';
import type { en } from './en';

export const ja: Translation<typeof en> = {
  pins: {
    title: '固定',
    edit: '固定を編集',
    hint: '機能を長押ししてサイドバーにドラッグすることもできます。',
  },
  shortcuts: 'キーボードショートカット',
  menus: {
    actions: '操作',
    go: '移動',
    refresh: '更新',
  },
  tasks: {
    calendar: '今後の数週間',
    hint: 'タスクを長押しして日付にドラッグすると、期限を変更できます。',
    move: '「{{title}}」を別の日へ移動',
    moveTitle: '別の日へ移動',
    moved: '期限を{{date}}に変更しました',
  },
  trialHint: '科目を長押ししてここへドラッグするか、＋をタップします。',
};
